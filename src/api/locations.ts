import { SECOND_MS } from "../utils/time";
import { api, getBody } from "./client";
import type { LocationPacket } from "./generated";

/** Android charges the time that the background task spends waiting to the app's job quota. */
const LOCATION_TIMEOUT_MS = 5 * SECOND_MS;

// These take `token` because the background task can run before the session is restored.

export async function putLocationSharing(
  token: string,
  jobId: string,
  enabled: boolean,
): Promise<void> {
  await api.setLocationSharing({
    path: { id: jobId },
    body: { enabled },
    auth: token,
    timeout: LOCATION_TIMEOUT_MS,
  });
}

export function putLocation(
  token: string,
  { jobId, ...body }: LocationPacket,
): Promise<void> {
  return api
    .updateLocation({
      path: { id: jobId },
      body,
      auth: token,
      timeout: LOCATION_TIMEOUT_MS,
    })
    .then(getBody);
}
