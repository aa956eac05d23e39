import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** A certificate number without leading zeros or rating letters, so that 03456789, 3456789AP and 3456789 compare equal. */
export function createCertificateKey(certNumber: SQLWrapper | string): SQL {
  return sql`regexp_replace(${certNumber}, '^[A-Z]*0*([0-9]{4,})[A-Z]*$', '\\1')`;
}
