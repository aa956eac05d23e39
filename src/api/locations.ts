import { api, getBody } from "./client";
import type { LocationPacket } from "./generated";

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
  });
}

export function putLocation(
  token: string,
  { jobId, ...body }: LocationPacket,
): Promise<void> {
  return api
    .updateLocation({ path: { id: jobId }, body, auth: token })
    .then(getBody);
}
