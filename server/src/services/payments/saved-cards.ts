import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { savedCards, type SavedCardRow } from "../../db/schema/payments.ts";

export async function findSavedCard(
  db: Database,
  accountId: string,
): Promise<SavedCardRow | undefined> {
  const [card] = await db
    .select()
    .from(savedCards)
    .where(eq(savedCards.accountId, accountId));
  return card;
}

const retainCardQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ accountId: string }>) =>
    db
      .select({ accountId: savedCards.accountId })
      .from(savedCards)
      .where(eq(savedCards.accountId, placeholder("accountId")))
      .for("key share")
      .prepare("retain_saved_card"),
);

/** Returns whether the account has a card on file, and keeps it from being removed until the transaction ends. */
export async function retainSavedCard(
  db: Database,
  accountId: string,
): Promise<boolean> {
  const cards = await retainCardQuery(db).execute({ accountId });
  return cards.length > 0;
}

/** Waits for every transaction that has called `retainSavedCard`. */
export async function deleteSavedCard(
  db: Database,
  accountId: string,
): Promise<void> {
  await db.delete(savedCards).where(eq(savedCards.accountId, accountId));
}
