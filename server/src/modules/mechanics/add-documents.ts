import { DateTime } from "luxon";
import type {
  MechanicProfileRow,
  QualificationDocument,
} from "../../db/schema/mechanics.ts";
import type { Transaction } from "../../db/transaction.ts";
import {
  addPendingDocument,
  type QualificationColumns,
} from "../../domain/mechanics/qualifications.ts";
import { createFieldError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import { resolveAirportField } from "../../services/airports/find-airport.ts";
import { attachPhotos } from "../../services/photos/attach-photos.ts";
import type { DocumentInput } from "./schemas.ts";

/** A document is valid through the whole of `expiresOn` in `timeZone`. */
function createDocument(
  input: DocumentInput,
  timeZone: string,
  now: Date,
  field: string,
): QualificationDocument {
  const lastDay = DateTime.fromISO(input.expiresOn, { zone: timeZone });
  const expiresAtMs = lastDay.plus({ days: 1 }).toMillis();

  if (expiresAtMs <= now.getTime()) {
    throw createFieldError(
      field,
      "This date has passed. Send a current document.",
    );
  }
  if (lastDay.minus({ years: LIMITS.maxDocumentYears }).toJSDate() > now) {
    throw createFieldError(
      field,
      `Pick a date within ${LIMITS.maxDocumentYears} years`,
    );
  }

  return { ...input, expiresAtMs, isReminded: false };
}

/** The photos are attached as ID images, and so share their access rule, audit trail and erasure. */
export async function addDocuments(
  { db, now }: Transaction,
  { userId, baseAirport }: Pick<MechanicProfileRow, "userId" | "baseAirport">,
  columns: QualificationColumns,
  inputs: DocumentInput[] = [],
): Promise<QualificationColumns> {
  if (inputs.length === 0) {
    return columns;
  }

  const { timeZone } = await resolveAirportField(
    db,
    "baseAirport",
    baseAirport,
  );
  let changedColumns = columns;
  for (const [index, input] of inputs.entries()) {
    const path = `qualificationDocuments.${index}`;
    const document = createDocument(input, timeZone, now, `${path}.expiresOn`);
    await attachPhotos(db, {
      uploaderId: userId,
      photoKeys: [input.photoKey],
      purpose: "identity",
      field: `${path}.photoKey`,
    });
    changedColumns = addPendingDocument(changedColumns, document);
  }

  return changedColumns;
}
