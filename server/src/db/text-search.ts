import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** The words of `columns`, without accents or punctuation. Index the same expression with GIN. */
export function createSearchVector(columns: SQLWrapper[]): SQL {
  const text = sql.join(
    columns.map((column) => sql`coalesce(${column}, '')`),
    sql` || ' ' || `,
  );
  const unaccentedText = sql`regexp_replace(normalize(${text}, nfd), '[\\u0300-\\u036f]', '', 'g')`;

  return sql`to_tsvector('simple', regexp_replace(${unaccentedText}, '[[:punct:]]', ' ', 'g'))`;
}

/** True when every word of `searchText` is a prefix of a word in `columns`. */
export function matchesSearch(columns: SQLWrapper[], searchText: string): SQL {
  const prefixQuery = searchText
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter((word) => word !== "")
    .map((word) => `${word}:*`)
    .join(" & ");

  return sql`${createSearchVector(columns)} @@ to_tsquery('simple', ${prefixQuery})`;
}
