import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { z } from "zod";
import { LIMITS } from "../limits.ts";

/** The sort key of the last row of a page. Lists are ordered by a timestamp, then by id. */
export interface Cursor {
  timestamp: Date;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const MAX_CURSOR: Cursor = {
  timestamp: new Date("9999-01-01T00:00:00Z"),
  id: "ffffffff-ffff-ffff-ffff-ffffffffffff",
};
const CURSOR_PATTERN = /^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

function decodeCursor(text: string): Cursor {
  const separatorIndex = text.indexOf("_");
  return {
    timestamp: new Date(Number(text.slice(0, separatorIndex))),
    id: text.slice(separatorIndex + 1),
  };
}

function encodeCursor(cursor: Cursor): string {
  return `${cursor.timestamp.getTime()}_${cursor.id}`;
}

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(CURSOR_PATTERN, "Use the nextCursor of the previous page")
    .transform(decodeCursor)
    .optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.maxPageSize)
    .default(LIMITS.defaultPageSize),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  id: string,
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z
    .object({ items: z.array(itemSchema), nextCursor: z.string().nullable() })
    .meta({ id });
}

/** The keyset condition of a newest-first list. `getPageParameters` supplies its placeholders. */
export function isBeforeCursor(
  timestampColumn: SQLWrapper,
  idColumn: SQLWrapper,
): SQL {
  return sql`(${timestampColumn}, ${idColumn}) < (${sql.placeholder("cursorTimestamp")}, ${sql.placeholder("cursorId")})`;
}

/** The prepared query parameters of `isBeforeCursor` and `rowLimitPlaceholder`. */
export type PageParameters = {
  cursorTimestamp: Date;
  cursorId: string;
  rowLimit: number;
};

export const rowLimitPlaceholder = sql.placeholder("rowLimit");

/** `rowLimit` includes one extra row, which tells `createPage` that another page exists. */
export function getPageParameters({
  cursor = MAX_CURSOR,
  limit,
}: PageQuery): PageParameters {
  return {
    cursorTimestamp: cursor.timestamp,
    cursorId: cursor.id,
    rowLimit: limit + 1,
  };
}

export function createPage<Item>(
  rows: Item[],
  limit: number,
  getCursor: (item: Item) => Cursor,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;

  return {
    items,
    nextCursor: hasNextPage ? encodeCursor(getCursor(lastItem)) : null,
  };
}

export function getCreationCursor(item: {
  id: string;
  createdAt: Date;
}): Cursor {
  return { timestamp: item.createdAt, id: item.id };
}
