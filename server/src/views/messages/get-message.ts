import { eq } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { messages } from "../../db/schema/messages.ts";
import type { Message } from "./schemas.ts";

/** Checks no access. */
export async function getMessage(
  db: Database,
  messageId: string,
): Promise<Message> {
  return getFirstRow(
    await db.select().from(messages).where(eq(messages.id, messageId)),
  );
}
