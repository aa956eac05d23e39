import { z } from "zod";
import type { MechanicExperience } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import {
  allowBlank,
  createTextSchema,
} from "../../../components/form/field-schemas";

export function splitTypes(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((type) => type.trim())
    .filter((type) => type !== "");
}

const typeListSchema = z
  .string()
  .transform(splitTypes)
  .refine(
    (types) => types.length <= LIMITS.maxListedTypes,
    `List at most ${LIMITS.maxListedTypes} types`,
  )
  .refine(
    (types) =>
      types.every((type) => [...type].length <= LIMITS.listedTypeLength.max),
    `Put a comma between types, and keep each to ${LIMITS.listedTypeLength.max} characters`,
  );

export const experienceSchema = z.object({
  // The server checks the year's range.
  certificatedYear: allowBlank(
    z
      .string()
      .trim()
      .regex(/^\d{4}$/, "Enter a year, such as 2009")
      .transform(Number),
  ),
  description: allowBlank(
    createTextSchema(LIMITS.mechanicDescriptionLength, "Describe your work"),
  ),
  aircraftTypes: typeListSchema,
  engineTypes: typeListSchema,
});

export function createExperienceValues(
  experience: MechanicExperience,
): z.input<typeof experienceSchema> {
  return {
    certificatedYear: String(experience.certificatedYear ?? ""),
    description: experience.description ?? "",
    aircraftTypes: experience.aircraftTypes.join(", "),
    engineTypes: experience.engineTypes.join(", "),
  };
}
