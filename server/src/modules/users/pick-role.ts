import { and, eq, isNull } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { createConflictError } from "../../errors.ts";
import { getUser } from "../../services/users/queries.ts";
import type { PickRoleInput } from "../../domain/users/schemas.ts";
import { users, type UserRow } from "../../db/schema/users.ts";

export async function pickRole(
  { db }: ServerContext,
  userId: string,
  input: PickRoleInput,
): Promise<UserRow> {
  await db
    .update(users)
    .set(input)
    .where(
      and(eq(users.id, userId), isNull(users.role), isNull(users.deletedAt)),
    );

  const user = await getUser(db, userId);
  if (user.role !== input.role) {
    throw createConflictError(
      "role_already_picked",
      "This account already has a role",
      `user ${userId} cannot change role from ${user.role} to ${input.role}`,
    );
  }

  return user;
}
