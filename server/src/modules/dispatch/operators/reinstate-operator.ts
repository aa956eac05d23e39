import type { Actor } from "../../../actor.ts";
import type { ServerContext } from "../../../context.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { lockExistingAccount } from "../../../services/accounts/operator-account.ts";
import { getDispatchOperator } from "../../../views/dispatch/operators/get-dispatch-operator.ts";
import type { DispatchOperator } from "../../../views/dispatch/operators/schemas.ts";
import { recordAccountDecision } from "./record-account-decision.ts";

export async function reinstateOperator(
  context: ServerContext,
  dispatcher: Actor,
  accountId: string,
  reason: string,
): Promise<DispatchOperator> {
  await runInTransaction(context, async (transaction) => {
    const { suspendReason } = await lockExistingAccount(
      transaction.db,
      accountId,
    );
    const isRepeatedRequest = suspendReason === null;
    if (isRepeatedRequest) {
      return;
    }

    await recordAccountDecision(transaction, dispatcher, accountId, {
      action: "reinstate_operator",
      reason,
    });
  });

  return getDispatchOperator(context, accountId);
}
