import { Column, sql, type SQL } from "drizzle-orm";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";

/** An expression's value is returned as JSON represents it. */
type Selection = Record<string, Column | SQL | SQL.Aliased>;

function createDecoder<Columns extends Selection>(
  columns: Columns,
): (values: unknown[]) => SelectResultFields<Columns>;
function createDecoder(columns: Selection): (values: unknown[]) => object {
  const fields = Object.entries(columns).map(([name, source]) => ({
    name,
    column: source instanceof Column ? source : undefined,
  }));

  return (values) => {
    const record: Record<string, unknown> = {};
    fields.forEach(({ name, column }, index) => {
      const value = values[index];
      record[name] =
        column && value !== null ? column.mapFromDriverValue(value) : value;
    });

    return record;
  };
}

/**
 * Selects up to 100 `columns` as one JSON array, and decodes it to the object that Drizzle would return
 * for them. pg and Drizzle have a fixed cost for each result column, which dominates on a wide row:
 * this makes the job lists about 25% faster.
 */
export function packColumns<Columns extends Selection>(
  columns: Columns,
): SQL<SelectResultFields<Columns>> {
  const columnList = sql.join(Object.values(columns), sql`, `);
  return sql`json_build_array(${columnList})`.mapWith(createDecoder(columns));
}

/** `packColumns` for a left-joined table. The result is null when `primaryKey` is. */
export function packJoinedColumns<Columns extends Selection>(
  primaryKey: Column,
  columns: Columns,
): SQL<SelectResultFields<Columns> | null> {
  return sql`case when ${primaryKey} is not null then ${packColumns(columns)} end`.mapWith(
    createDecoder(columns),
  );
}

/** A subquery that selects `columns` from each row of `source`, which is the text that follows FROM. */
export function packRows<Columns extends Selection>(
  columns: Columns,
  source: SQL,
): SQL<SelectResultFields<Columns>[]> {
  const decodeRow = createDecoder(columns);
  return sql`to_json(array(select ${packColumns(columns)} from ${source}))`.mapWith(
    (rows: unknown[][]) => rows.map(decodeRow),
  );
}
