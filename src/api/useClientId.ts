import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import {
  EarlierRequestError,
  getErrorMessage,
  getProblem,
  isRefusal,
} from "./errors";

type SendRequest<Result> = (clientId: string) => Promise<Result>;

/** Requests that share a `clientId` and got no response. The server has stored at most one of them. */
interface UnconfirmedRequests<Result> {
  clientId: string;
  senders: SendRequest<Result>[];
}

function isClientIdReused(error: unknown): boolean {
  return getProblem(error)?.code === "client_id_reused";
}

/** Repeats each request, which creates nothing. The server answers the stored one with its outcome. */
async function findEarlierOutcome<Result>(
  { clientId, senders }: UnconfirmedRequests<Result>,
  describeEarlierResult: (result: Result) => string,
): Promise<string | undefined> {
  for (const sendRequest of senders) {
    try {
      return describeEarlierResult(await sendRequest(clientId));
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }

      if (!isClientIdReused(error)) {
        return `Your first attempt did not go through: ${getErrorMessage(error).replace(/\.$/, "")}. You can send the new details now.`;
      }
    }
  }

  return undefined;
}

/**
 * Keeps a create request's `clientId` after a lost response, so that a retry creates nothing twice. If the
 * retry was edited and an earlier request had arrived, it rejects with an `EarlierRequestError`.
 */
export function useClientId<Result>(
  describeEarlierResult: (result: Result) => string,
): (sendRequest: SendRequest<Result>) => Promise<Result> {
  const unconfirmedRequests = useRef<UnconfirmedRequests<Result>>(null);

  return async (sendRequest) => {
    const earlier = unconfirmedRequests.current ?? {
      clientId: randomUUID(),
      senders: [],
    };

    try {
      const result = await sendRequest(earlier.clientId);
      unconfirmedRequests.current = null;
      return result;
    } catch (error) {
      if (!isRefusal(error)) {
        unconfirmedRequests.current = {
          ...earlier,
          senders: [...earlier.senders, sendRequest],
        };
        throw error;
      }

      const outcome = isClientIdReused(error)
        ? await findEarlierOutcome(earlier, describeEarlierResult)
        : undefined;
      unconfirmedRequests.current = null;
      throw outcome === undefined ? error : new EarlierRequestError(outcome);
    }
  };
}
