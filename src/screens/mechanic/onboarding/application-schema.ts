import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import type {
  Airport,
  EditApplicationRequest,
  MechanicProfile,
} from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import { pickEditedFields } from "../../../components/form/edited-fields";
import { documentSchema } from "../../../components/mechanic/document-schema";
import { QUALIFICATIONS } from "../../../components/mechanic/mechanic-labels";
import { radiusSchema } from "../../../components/mechanic/RadiusField";
import type { ApplicationValues } from "../../../store/application-draft";
import {
  createPickedValueSchema,
  createTextSchema,
} from "../../../components/form/field-schemas";
import { getQualificationEdits } from "./qualification-edits";

const DEFAULT_RADIUS_NM = 50;

export const applicationSchema = z.object({
  idDocKey: createPickedValueSchema<string>(
    "Add a photo of your government ID",
  ),
  selfieKey: createPickedValueSchema<string>("Add a selfie"),
  legalName: createTextSchema(
    LIMITS.nameLength,
    "Enter your name as it appears on your ID",
  ),
  // The server normalizes the number and checks its format.
  certNumber: z.string().trim().min(1, "Enter your certificate number"),
  baseAirport: createPickedValueSchema<Airport>(
    "Choose your base airport",
  ).transform((airport) => airport.icao),
  radiusNm: radiusSchema,
  qualifications: z.array(z.enum(QUALIFICATIONS)),
  qualificationDocuments: z.array(documentSchema).optional(),
});

export const DOCUMENT_FIELDS_BY_API_NAME = Object.fromEntries(
  QUALIFICATIONS.flatMap((_qualification, index) => [
    `qualificationDocuments.${index}.photoKey` as const,
    `qualificationDocuments.${index}.expiresOn` as const,
  ]).map((name) => [name, name]),
);

export type ApplicationFormMethods = UseFormReturn<
  ApplicationValues,
  unknown,
  z.output<typeof applicationSchema>
>;

export type ApplicationControl = ApplicationFormMethods["control"];

export function createApplicationValues(
  profile: MechanicProfile | null,
): ApplicationValues {
  if (!profile) {
    return {
      idDocKey: null,
      selfieKey: null,
      legalName: "",
      certNumber: "",
      baseAirport: null,
      radiusNm: String(DEFAULT_RADIUS_NM),
      qualifications: [],
    };
  }

  return {
    idDocKey: profile.idDocKey,
    selfieKey: profile.selfieKey,
    legalName: profile.legalName,
    certNumber: profile.certNumber,
    baseAirport: profile.airport,
    radiusNm: String(profile.radiusNm),
    qualifications: profile.qualifications,
  };
}

export function getApplicationEdits(
  initialValues: ApplicationValues,
  {
    qualifications,
    qualificationDocuments,
    ...fields
  }: z.output<typeof applicationSchema>,
): EditApplicationRequest {
  // The values are blank when the form opened before another phone applied.
  const initialFields = applicationSchema.safeParse(initialValues).data;

  return {
    ...(initialFields
      ? pickEditedFields<typeof fields>(initialFields, fields)
      : fields),
    ...getQualificationEdits(initialValues.qualifications, qualifications),
    qualificationDocuments,
  };
}
