import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import type {
  Airport,
  EditApplicationRequest,
  MechanicProfile,
} from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import { pickEditedFields } from "../../../components/form/edited-fields";
import { QUALIFICATIONS } from "../../../components/mechanic/mechanic-labels";
import { radiusSchema } from "../../../components/mechanic/RadiusField";
import { getQualificationEdits } from "../../../components/mechanic/qualification-edits";
import type { ApplicationValues } from "../../../store/application-draft";
import { createTextSchema } from "../../../components/form/field-schemas";

const DEFAULT_RADIUS_NM = 50;

/** For a field that holds null until the user has picked a value. */
function createPickedValueSchema<Value>(
  missingMessage: string,
): z.ZodType<Value, Value | null> {
  return z.custom<Value>((value) => value !== null, missingMessage);
}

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
});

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
  { qualifications, ...fields }: z.output<typeof applicationSchema>,
): EditApplicationRequest {
  // The values are blank when the form opened before another phone applied.
  const initialFields = applicationSchema.safeParse(initialValues).data;

  return {
    ...(initialFields
      ? pickEditedFields<typeof fields>(initialFields, fields)
      : fields),
    ...getQualificationEdits(initialValues.qualifications, qualifications),
  };
}
