import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** A tail number without its hyphens, so that C-GABC and CGABC compare equal. */
export function createTailNumberKey(tailNumber: SQLWrapper | string): SQL {
  return sql`replace(${tailNumber}, '-', '')`;
}
