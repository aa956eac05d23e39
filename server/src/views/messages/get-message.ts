import { eq, getTableColumns } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { messages } from "../../db/schema/messages.ts";
import { users } from "../../db/schema/users.ts";
import type { Message } from "./schemas.ts";

/** For a query that joins `messages` to its sender in `users`. */
export const messageSelection = {
  ...getTableColumns(messages),
  senderName: users.displayName,
};

/** Checks no access. */
export async function getMessage(
  db: Database,
  messageId: string,
): Promise<Message> {
  return getFirstRow(
    await db
      .select(messageSelection)
      .from(messages)
      .innerJoin(users, eq(users.id, messages.senderId))
      .where(eq(messages.id, messageId)),
  );
}
