import { z } from "zod";
import {
  allowBlank,
  createLineSchema,
  createTextSchema,
  idSchema,
} from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";
import { icaoSchema } from "../../domain/airports/icao-schema.ts";
import {
  qualificationListSchema,
  qualificationSchema,
} from "../../domain/mechanics/qualification-schemas.ts";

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

const documentSchema = z
  .object({
    qualification: qualificationSchema,
    photoKey: z.uuid("Add a photo of the document").toLowerCase(),
    expiresOn: z.iso
      .date("Pick the expiration date")
      .describe("The last valid day, at the mechanic's base"),
  })
  .meta({ id: "QualificationDocumentRequest" });

const documentListSchema = z
  .array(documentSchema)
  .refine(
    (documents) =>
      new Set(documents.map((item) => item.qualification)).size ===
      documents.length,
    "Send one document for each qualification",
  )
  .describe(
    "Declares or renews these qualifications. A current approval stays valid during the review",
  );

const typeListSchema = z
  .array(createLineSchema(LIMITS.listedTypeLength))
  .max(LIMITS.maxListedTypes, `List at most ${LIMITS.maxListedTypes} types`)
  .overwrite((types) => [
    ...new Map(types.map((type) => [type.toLowerCase(), type])).values(),
  ]);

const experienceFields = {
  certificatedYear: z
    .int("Enter a year, such as 2009")
    .min(
      LIMITS.minCertificatedYear,
      `Enter a year from ${LIMITS.minCertificatedYear} on`,
    )
    .nullable(),
  description: allowBlank(createTextSchema(LIMITS.mechanicDescriptionLength)),
  aircraftTypes: typeListSchema,
  engineTypes: typeListSchema,
};

const qualificationEditFields = {
  qualificationDocuments: documentListSchema,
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
    qualificationDocuments: documentListSchema.optional(),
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
    ...experienceFields,
  })
  .partial()
  .meta({ id: "UpdateMechanicProfileRequest" });

export type DocumentInput = z.output<typeof documentSchema>;
export type ApplicationInput = z.output<typeof applicationSchema>;
export type UpdateProfileInput = z.output<typeof updateProfileSchema>;
export type EditApplicationInput = z.output<typeof editApplicationSchema>;
