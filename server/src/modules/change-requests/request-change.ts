import { eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { createRequestKey, findRepeatedRowId } from "../../db/idempotency.ts";
import { changeRequests } from "../../db/schema/change-requests.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertBillStaysPositive } from "../../domain/change-requests/change-amounts.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { createChangeRequest } from "../../services/change-requests/create-change-request.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { attachPhotos } from "../../services/photos/attach-photos.ts";
import { getChangeRequest } from "../../views/change-requests/get-change-request.ts";
import type { ChangeRequest } from "../../views/change-requests/schemas.ts";
import { getAdditions, type RequestChangeInput } from "./schemas.ts";

export function requestChange(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
  input: RequestChangeInput,
): Promise<ChangeRequest> {
  const requestKey = createRequestKey(input.clientId, input);

  return runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const job = await lockJobAsParty(db, jobId, mechanic);

    const repeatedChangeId = await findRepeatedRowId(
      db,
      changeRequests,
      eq(changeRequests.jobId, jobId),
      requestKey,
    );
    if (repeatedChangeId) {
      return getChangeRequest(db, mechanic, repeatedChangeId);
    }

    assertActionAllowed("request_change", job, mechanic, now);

    const { reason, photoKeys = [] } = input;
    const additions = getAdditions(input);
    assertBillStaysPositive(job, additions);

    await attachPhotos(db, {
      uploaderId: mechanic.id,
      photoKeys,
      purpose: "work",
      field: "photoKeys",
    });
    const changeRequestId = await createChangeRequest(
      transaction,
      jobId,
      mechanic,
      { additions, reason, photoKeys, requestKey },
    );
    return getChangeRequest(db, mechanic, changeRequestId);
  });
}
