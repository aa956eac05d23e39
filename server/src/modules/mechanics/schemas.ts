import { z } from "zod";
import { createLineSchema, idSchema } from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";
import { icaoSchema } from "../../domain/airports/icao-schema.ts";
import { qualificationListSchema } from "../../domain/mechanics/qualification-schemas.ts";

const CERT_NUMBER_MESSAGE = `Use ${LIMITS.certNumberLength.min} to ${LIMITS.certNumberLength.max} letters or digits`;
const RADIUS_MESSAGE = `Enter a whole number from ${LIMITS.radiusNm.min} to ${LIMITS.radiusNm.max} nm`;

const certNumberSchema = z
  .string("Enter your certificate number")
  .overwrite((text) =>
    text
      .normalize("NFKC")
      .toUpperCase()
      .replace(/[\s#.,/\p{Dash}\p{Cf}]/gu, "")
      .replace(/A&P/g, ""),
  )
  .regex(
    new RegExp(
      `^[A-Z0-9]{${LIMITS.certNumberLength.min},${LIMITS.certNumberLength.max}}$`,
    ),
    CERT_NUMBER_MESSAGE,
  );

const radiusSchema = z
  .int(RADIUS_MESSAGE)
  .min(LIMITS.radiusNm.min, RADIUS_MESSAGE)
  .max(LIMITS.radiusNm.max, RADIUS_MESSAGE);

const qualificationEditFields = {
  qualifications: qualificationListSchema.describe(
    "Replaces the declared list",
  ),
  addQualifications: qualificationListSchema.describe(
    "Declares these, and leaves the others as they are",
  ),
  removeQualifications: qualificationListSchema,
};

const applicationFields = {
  legalName: createLineSchema(
    LIMITS.nameLength,
    "Enter your name as it appears on your ID",
  ),
  certNumber: certNumberSchema,
  baseAirport: icaoSchema,
  radiusNm: radiusSchema,
  idDocKey: z.uuid("Add a photo of your government ID").toLowerCase(),
  selfieKey: z.uuid("Add a selfie").toLowerCase(),
};

export const applicationSchema = z
  .object({
    ...applicationFields,
    qualifications: qualificationListSchema
      .optional()
      .describe("Unchanged when absent"),
  })
  .meta({ id: "MechanicApplicationRequest" });

export const editApplicationSchema = z
  .object({ ...applicationFields, ...qualificationEditFields })
  .partial()
  .meta({ id: "EditApplicationRequest" });

export const updateProfileSchema = z
  .object({
    onDuty: z.boolean(),
    baseAirport: icaoSchema,
    radiusNm: radiusSchema,
    profilePhotoKey: idSchema.nullable(),
    ...qualificationEditFields,
  })
  .partial()
  .meta({ id: "UpdateMechanicProfileRequest" });

export type ApplicationInput = z.output<typeof applicationSchema>;
export type UpdateProfileInput = z.output<typeof updateProfileSchema>;
export type EditApplicationInput = z.output<typeof editApplicationSchema>;
