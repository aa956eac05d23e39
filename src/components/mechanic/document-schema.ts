import { z } from "zod";
import type { Qualification, QualificationDocument } from "../../api/generated";
import { createPickedValueSchema } from "../form/field-schemas";

export const documentSchema = z.object({
  qualification: z.custom<Qualification>(),
  photoKey: createPickedValueSchema<string>("Add a photo of the document"),
  expiresOn: createPickedValueSchema<string>("Pick the expiration date"),
});

export type DocumentValues = z.input<typeof documentSchema>;

export function createDocumentValues(
  qualification: Qualification,
): DocumentValues {
  return { qualification, photoKey: null, expiresOn: null };
}

export function findDocument<
  Document extends Pick<QualificationDocument, "qualification">,
>(documents: Document[], qualification: Qualification): Document | undefined {
  return documents.find((document) => document.qualification === qualification);
}
