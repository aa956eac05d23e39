import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import type {
  Airport,
  HiringMode,
  Qualification,
  Urgency,
} from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import {
  aircraftTypeSchema,
  tailNumberSchema,
} from "../../../components/aircraft/aircraft-fields";
import type { PostJobValues } from "../../../store/post-job-draft";
import {
  allowBlank,
  createMoneySchema,
  createTextSchema,
} from "../../../components/form/field-schemas";

const DOMESTIC_PHONE_DIGIT_COUNT = 10;

export const budgetSchema = createMoneySchema(
  LIMITS.budgetCents,
  "Enter a budget",
);

/** The server reads the number. This only catches a missing area code while the draft is offline. */
const contactPhoneSchema = z
  .string()
  .refine(
    (text) =>
      text.includes("+") ||
      text.replace(/\P{Nd}/gu, "").length >= DOMESTIC_PHONE_DIGIT_COUNT,
    "Enter a phone number with its area code",
  );

const fieldsSchema = z.object({
  tailNumber: tailNumberSchema,
  aircraftType: aircraftTypeSchema,
  airport: z
    .custom<Airport | null>()
    .transform((airport) => airport?.icao)
    .pipe(z.string("Choose the airport")),
  problem: createTextSchema(LIMITS.problemLength, "Describe the problem"),
  urgency: z.custom<Urgency>(),
  dueAt: z
    .string()
    .refine(
      (dueAt) => Date.parse(dueAt) > Date.now(),
      "Pick a time in the future",
    )
    .nullable(),
  mode: z.custom<HiringMode>(),
  budget: budgetSchema.nullable(),
  accessNote: allowBlank(
    createTextSchema(LIMITS.noteLength, "Describe how to reach the aircraft"),
  ),
  contactPhone: allowBlank(contactPhoneSchema),
  onSiteUserId: z.string().optional(),
  requiredQualifications: z.custom<Qualification[]>(),
});

export const editableFieldsSchema = fieldsSchema.pick({
  problem: true,
  aircraftType: true,
  accessNote: true,
  contactPhone: true,
});

/** The form keeps the budget and due time of a deselected option, but they are neither checked nor sent. */
export const postJobSchema = z
  .custom<PostJobValues>()
  .transform((values) => ({
    ...values,
    budget: values.mode === "budget" ? values.budget : null,
    dueAt: values.urgency === "scheduled" ? values.dueAt : null,
  }))
  .pipe(fieldsSchema)
  .transform(({ airport, budget, ...fields }) => ({
    ...fields,
    airportIcao: airport,
    budgetCents: budget,
  }));

export type JobDetails = z.output<typeof postJobSchema>;

export type PostJobForm = UseFormReturn<PostJobValues, unknown, JobDetails>;

export interface FormSectionProps {
  form: PostJobForm;
  values: PostJobValues;
}
