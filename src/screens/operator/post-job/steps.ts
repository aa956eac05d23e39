import type { PostJobValues } from "../../../store/post-job-draft";

type FieldName = keyof PostJobValues;

export const STEP_INDEXES = { aircraft: 0, problem: 1, hiring: 2 };

export const STEPS: { label: string; fieldNames: FieldName[] }[] = [
  { label: "Aircraft", fieldNames: ["tailNumber", "aircraftType", "airport"] },
  { label: "Problem", fieldNames: ["problem", "dueAt"] },
  { label: "Hiring", fieldNames: ["budget", "accessNote", "contactPhone"] },
];

export const FIELDS_BY_API_NAME: Record<string, FieldName> = {
  tailNumber: "tailNumber",
  aircraftType: "aircraftType",
  airportIcao: "airport",
  problem: "problem",
  dueAt: "dueAt",
  budgetCents: "budget",
  accessNote: "accessNote",
  contactPhone: "contactPhone",
};
