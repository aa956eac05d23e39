import { and, desc, eq, isNotNull, isNull, sql, type SQL } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import type { Database } from "../../../db/database.ts";
import {
  createPage,
  getCreationCursor,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
} from "../../../db/pagination.ts";
import {
  accountMembers,
  operatorAccounts,
} from "../../../db/schema/accounts.ts";
import { jobs } from "../../../db/schema/jobs.ts";
import { users } from "../../../db/schema/users.ts";
import { createTailNumberKey } from "../../../db/tail-number-key.ts";
import { matchesSearch, splitSearchWords } from "../../../db/text-search.ts";
import {
  selectAccountName,
  selectPrimaryMemberId,
} from "../../../services/accounts/account-members.ts";
import type { OperatorListItem, OperatorListQuery } from "./schemas.ts";

const { id, createdAt, companyName, suspendReason } = operatorAccounts;

const STATUS_CONDITIONS = {
  active: isNull(suspendReason),
  suspended: isNotNull(suspendReason),
};

export const operatorSelection = {
  id,
  name: selectAccountName(users),
  email: users.email,
  phone: users.phone,
  suspendReason,
  createdAt,
};

export const isPrimaryMember = eq(users.id, selectPrimaryMemberId(id));

function createSearchCondition(db: Database, searchText: string): SQL {
  const words = splitSearchWords(searchText);
  const terms = words.map((word) => [word]);

  const matchingIds = union(
    db
      .select({ id })
      .from(operatorAccounts)
      .where(matchesSearch([companyName], terms)),
    db
      .select({ id: accountMembers.accountId })
      .from(users)
      .innerJoin(accountMembers, eq(accountMembers.userId, users.id))
      .where(
        and(
          eq(users.role, "operator"),
          matchesSearch([users.displayName, users.email], terms),
        ),
      ),
    db
      .select({ id: jobs.operatorId })
      .from(jobs)
      .where(
        eq(createTailNumberKey(jobs.tailNumber), words.join("").toUpperCase()),
      ),
  );
  return sql`${id} = any(array${matchingIds})`;
}

export async function listOperators(
  db: Database,
  query: OperatorListQuery,
): Promise<Page<OperatorListItem>> {
  const rows = await db
    .select(operatorSelection)
    .from(operatorAccounts)
    .innerJoin(users, isPrimaryMember)
    .where(
      and(
        isNull(users.deletedAt),
        query.status && STATUS_CONDITIONS[query.status],
        query.search ? createSearchCondition(db, query.search) : undefined,
        isBeforeCursor(createdAt, id),
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(rowLimitPlaceholder)
    .execute(getPageParameters(query));

  return createPage(rows, query.limit, getCreationCursor);
}
