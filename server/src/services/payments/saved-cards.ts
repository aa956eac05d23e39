import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { savedCards, type SavedCardRow } from "../../db/schema/payments.ts";

function selectSavedCard(db: Database, accountId: string) {
  return db
    .select()
    .from(savedCards)
    .where(eq(savedCards.accountId, accountId));
}

export async function findSavedCard(
  db: Database,
  accountId: string,
): Promise<SavedCardRow | undefined> {
  const [card] = await selectSavedCard(db, accountId);
  return card;
}

/** Returns whether the account has a card on file, and keeps it from being removed until the transaction ends. */
export async function retainSavedCard(
  db: Database,
  accountId: string,
): Promise<boolean> {
  const cards = await selectSavedCard(db, accountId).for("key share");
  return cards.length > 0;
}

/** Waits for every transaction that has called `retainSavedCard`. */
export async function deleteSavedCard(
  db: Database,
  accountId: string,
): Promise<void> {
  await db.delete(savedCards).where(eq(savedCards.accountId, accountId));
}
