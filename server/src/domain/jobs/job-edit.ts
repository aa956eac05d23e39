import { isDeepStrictEqual } from "node:util";
import {
  EDITABLE_JOB_FIELDS,
  type EditableJobField,
  type JobRow,
} from "../../db/schema/jobs.ts";
import { createFieldError } from "../../errors.ts";
import { formatCentsCompact } from "../../utils/format.ts";

/** Every editable field, as it is after an edit. */
export type JobEdit = Pick<JobRow, EditableJobField>;

const FIELD_LABELS: Record<EditableJobField, string> = {
  problem: "the problem",
  photoKeys: "the photos",
  aircraftType: "the aircraft type",
  accessNote: "the access note",
  contactPhone: "the contact phone",
  mode: "the budget to quotes",
  budgetCents: "the budget",
};

/** A mechanic sees these only after the match. */
const PRIVATE_FIELDS: EditableJobField[] = ["accessNote", "contactPhone"];

const listFormat = new Intl.ListFormat("en-US");

export function applyJobEdit(job: JobRow, input: Partial<JobEdit>): JobEdit {
  const {
    problem = job.problem,
    photoKeys = job.photoKeys,
    aircraftType = job.aircraftType,
    accessNote = job.accessNote,
    contactPhone = job.contactPhone,
    mode = job.mode,
    budgetCents = input.mode === "open" ? null : job.budgetCents,
  } = input;

  return {
    problem,
    photoKeys,
    aircraftType,
    accessNote,
    contactPhone,
    mode,
    budgetCents,
  };
}

/** A switch to quotes clears the budget, and is listed as "mode" alone. */
export function listEditedFields(
  job: JobRow,
  edit: JobEdit,
): EditableJobField[] {
  return EDITABLE_JOB_FIELDS.filter(
    (field) =>
      !isDeepStrictEqual(job[field], edit[field]) &&
      (field !== "budgetCents" || edit.mode === job.mode),
  );
}

export function assertBudgetNotLowered(
  job: JobRow,
  { budgetCents }: JobEdit,
): void {
  if (
    job.budgetCents !== null &&
    budgetCents !== null &&
    budgetCents < job.budgetCents
  ) {
    throw createFieldError(
      "budgetCents",
      `Enter more than the current ${formatCentsCompact(job.budgetCents)}`,
    );
  }
}

/** "the problem and the photos" */
export function describeEditedFields(fields: EditableJobField[]): string {
  return listFormat.format(fields.map((field) => FIELD_LABELS[field]));
}

/** Describes the fields that a mechanic sees before the match. Null if `fields` has none. */
export function describeEditedTerms(fields: EditableJobField[]): string | null {
  const publicFields = fields.filter(
    (field) => !PRIVATE_FIELDS.includes(field),
  );
  return publicFields.length === 0 ? null : describeEditedFields(publicFields);
}
