import { describe, expect, it } from "vitest";
import { LIMITS } from "../../src/limits.ts";
import { createOperator } from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";

/** Resolves with the refusal's code if the server answers one more packet, or with "disconnected". */
function probeConnection(socket) {
  return socket.emitWithAck("message:send", {}).then(
    (acknowledgement) => acknowledgement.error.code,
    () => "disconnected",
  );
}

/** Writes `frame` below the Socket.IO encoder. Vitest fails the run if the server throws an uncaught error. */
async function sendRawFrame(frame) {
  const { socket } = await connectSocket(await createOperator());
  socket.io.engine.send(frame);

  return probeConnection(socket);
}

/** Engine.IO adds a one-byte packet type. */
function createFrame(byteCount) {
  return '2["message:send",{}]'.padEnd(byteCount - 1);
}

describe("a socket", () => {
  it.each([
    ["invalid JSON", '2["message:send",'],
    ["an unknown packet type", "9"],
    ["an object as the event name", '2[{"toString":0}]'],
    ["a reserved event name", '2["disconnect"]'],
    ["unannounced binary data", Buffer.from([0xff])],
    ["49,000 arguments", `2["message:send"${",0".repeat(49_000)}]`],
    ["one byte over the size limit", createFrame(LIMITS.maxRequestBytes + 1)],
  ])("is closed after a packet with %s", async (_name, frame) => {
    expect(await sendRawFrame(frame)).toBe("disconnected");
  });

  it.each([
    ["an unknown event", '2["job:delete",{}]'],
    ["the event name error", '2["error",{}]'],
    ["no payload", '21000["message:send"]'],
    ["an unknown acknowledgement id", "3999[]"],
    [
      "40,000 nested arrays",
      `2["message:send",${"[".repeat(40_000)}${"]".repeat(40_000)}]`,
    ],
    ["the largest allowed size", createFrame(LIMITS.maxRequestBytes)],
  ])("stays connected after a packet with %s", async (_name, frame) => {
    expect(await sendRawFrame(frame)).toBe("invalid_input");
  });

  it.each([[null], [7], [["token"]], [{ length: 1 }], ["\0"]])(
    "cannot connect with the token %j",
    async (token) => {
      await expect(connectSocket({ token })).rejects.toMatchObject({
        data: { status: 401 },
      });
    },
  );
});
