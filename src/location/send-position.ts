import { isRefusal, isRefusalProblem } from "../api/errors";
import type { LocationPacket } from "../api/generated";
import { putLocation } from "../api/locations";
import { socket } from "../realtime/socket";
import { SECOND_MS } from "../utils/time";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 3 * SECOND_MS;

type SendResult = "sent" | "refused" | "failed";

async function emitPosition(packet: LocationPacket): Promise<SendResult> {
  // A volatile packet is dropped, where a normal one would be buffered and arrive out of date.
  const acknowledgement = await socket.volatile
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck("location:update", packet);

  if (acknowledgement.ok) {
    return "sent";
  }

  return isRefusalProblem(acknowledgement.error) ? "refused" : "failed";
}

function putPosition(
  token: string,
  packet: LocationPacket,
): Promise<SendResult> {
  return putLocation(token, packet).then(
    () => "sent",
    (error: unknown) => (isRefusal(error) ? "refused" : "failed"),
  );
}

/** A failed position is not retried, because the next one supersedes it. */
export function sendPosition(
  token: string,
  packet: LocationPacket,
): Promise<SendResult> {
  if (!socket.connected) {
    return putPosition(token, packet);
  }

  // After a network change the socket counts as connected until its heartbeat times out.
  return emitPosition(packet).catch(() => putPosition(token, packet));
}
