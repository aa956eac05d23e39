import { and, arrayOverlaps, eq, sql, type SQL } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import { createCertificateKey } from "../../../db/certificate-key.ts";
import type { Database } from "../../../db/database.ts";
import { airports } from "../../../db/schema/airports.ts";
import { mechanicProfiles } from "../../../db/schema/mechanics.ts";
import { users } from "../../../db/schema/users.ts";
import { matchesSearch, splitSearchWords } from "../../../db/text-search.ts";

/** Matches a whole search without its spaces and punctuation: "A&P #0351-2877" has the digits 3512877. */
const CERTIFICATE_SEARCH_PATTERN =
  /^(?:AP|IA|CERT(?:IFICATE)?|NO)*0*(?<digits>\d{4,})(?:IA|A|P)*$/i;

const { userId, legalName, certNumber, baseAirport } = mechanicProfiles;

function listSearchWords(searchText: string): string[] {
  const words = splitSearchWords(searchText.replace(/\bA&P(?![\w@])/i, ""));
  const digits = CERTIFICATE_SEARCH_PATTERN.exec(words.join(""))?.groups
    ?.digits;

  return digits === undefined ? words : [digits];
}

/** A word that is an airport's FAA, IATA or former code also stands for its ICAO code. */
async function addAirportAlternatives(
  db: Database,
  words: string[],
): Promise<string[][]> {
  const codes = words
    .map((word) => word.toUpperCase())
    .filter((word) => /^\w{3,4}$/.test(word));
  const namedAirports =
    codes.length === 0
      ? []
      : await db
          .select({ icao: airports.icao, otherCodes: airports.otherCodes })
          .from(airports)
          .where(arrayOverlaps(airports.otherCodes, codes));

  return words.map((word) => [
    word,
    ...namedAirports
      .filter(({ otherCodes }) => otherCodes.includes(word.toUpperCase()))
      .map(({ icao }) => icao),
  ]);
}

/** A condition on `mechanicProfiles` that holds for the mechanics whom `searchText` finds. */
export async function createSearchCondition(
  db: Database,
  searchText: string,
): Promise<SQL> {
  const terms = await addAirportAlternatives(db, listSearchWords(searchText));
  const profileColumns = [
    legalName,
    certNumber,
    createCertificateKey(certNumber),
    baseAirport,
  ];

  const matchingIds = union(
    db
      .select({ id: userId })
      .from(mechanicProfiles)
      .where(matchesSearch(profileColumns, terms)),
    db
      .select({ id: users.id })
      .from(users)
      .where(
        and(
          eq(users.role, "mechanic"),
          matchesSearch([users.displayName, users.email], terms),
        ),
      ),
  );

  // With `in`, the planner overestimates prefix matches and scans `users` for the join.
  return sql`${userId} = any(array${matchingIds})`;
}
