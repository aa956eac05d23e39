import {
  allowBlank,
  type FieldSchema,
} from "../../../components/form/field-schemas";

/** For an amount field that the user leaves blank to mean none. */
export function parseBlankAsZero(
  schema: FieldSchema<number>,
): FieldSchema<number> {
  return allowBlank(schema).transform((amount) =>
    amount === null ? 0 : amount,
  );
}
