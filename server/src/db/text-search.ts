import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** A migration defines it: `simple` after PostgreSQL's `unaccent`, which also converts Ł, ø and ß. */
const SEARCH_CONFIGURATION = sql.raw("'unaccented'");

/** The words of `columns`, without accents or punctuation. Index the same expression with GIN. */
export function createSearchVector(columns: SQLWrapper[]): SQL {
  const text = sql.join(
    columns.map((column) => sql`coalesce(${column}, '')`),
    sql` || ' ' || `,
  );
  const unaccentedText = sql`regexp_replace(normalize(${text}, nfd), '[\\u0300-\\u036f]', '', 'g')`;

  // "O'Brien" is indexed as "OBrien", and as "O" and "Brien".
  const joinedText = sql`regexp_replace(${unaccentedText}, '[''\\u2018\\u2019\\u02bb\\u02bc]', '', 'g')`;
  const words = sql`regexp_replace(${joinedText} || ' ' || ${unaccentedText}, '[[:punct:]]', ' ', 'g')`;

  return sql`to_tsvector(${SEARCH_CONFIGURATION}, ${words})`;
}

/** Splits `searchText` as `createSearchVector` splits a column, with "O'Brien" as one word. */
export function splitSearchWords(searchText: string): string[] {
  return searchText
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'\u2018\u2019\u02bb\u02bc\p{Cf}]/gu, "")
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter((word) => word !== "");
}

/**
 * True when every term starts a word in `columns`. A term lists its alternatives, each of which
 * holds no tsquery operator.
 */
export function matchesSearch(columns: SQLWrapper[], terms: string[][]): SQL {
  const prefixQuery = terms
    .map((words) => `(${words.map((word) => `${word}:*`).join(" | ")})`)
    .join(" & ");

  return sql`${createSearchVector(columns)} @@ to_tsquery(${SEARCH_CONFIGURATION}, ${prefixQuery})`;
}
