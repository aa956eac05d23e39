import { accountMembers } from "../../src/db/schema/accounts.ts";
import { users } from "../../src/db/schema/users.ts";
import { getUserView } from "../../src/views/users/get-user-view.ts";
import { clock, context } from "../support/test-server.ts";
import { createEmailAddress, createSession } from "./users.ts";

const MEMBER_NAMES = {
  manager: "Alex Reed",
  crew: "Kim Osei",
  billing: "Max Vidal",
};

/** Another member of `operator`'s account, whose id differs from the account's. */
export async function createMember(operator, teamRole, values = {}) {
  const [user] = await context.db
    .insert(users)
    .values({
      email: createEmailAddress(),
      role: "operator",
      displayName: MEMBER_NAMES[teamRole],
      createdAt: clock.now(),
      ...values,
    })
    .returning();
  await context.db.insert(accountMembers).values({
    userId: user.id,
    accountId: operator.accountId,
    teamRole,
    joinedAt: new Date(clock.now().getTime() + 1),
  });

  return createSession(await getUserView(context, user.id));
}
