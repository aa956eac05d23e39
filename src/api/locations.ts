import { sendRequest } from "./client";
import type { LocationPacket } from "./generated";

// These take `token` because the background task can run before the session is restored.

export async function putLocationSharing(
  token: string,
  jobId: string,
  enabled: boolean,
): Promise<void> {
  await sendRequest("put", `/jobs/${jobId}/location-sharing`, {
    data: { enabled },
    token,
  });
}

export function putLocation(
  token: string,
  { jobId, ...data }: LocationPacket,
): Promise<void> {
  return sendRequest("put", `/jobs/${jobId}/location`, {
    data,
    token,
  });
}
