import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { getListeningPort } from "../../src/utils/network.ts";

/** Listens in front of the SMTP server at `smtpUrl`. `getFaultName` selects each connection's fault. */
export async function startSmtpProxy(smtpUrl, getFaultName) {
  const { hostname, port } = new URL(smtpUrl);

  const connectionHandlers = {
    none: (connection) =>
      pipeline(connection, connect(port, hostname), connection, () =>
        connection.destroy(),
      ),
    refuses: (connection) =>
      connection.resume().end("421 Service not available\r\n"),
    hangs: (connection) => connection.resume(),
  };

  const proxy = createServer((connection) => {
    connection.on("error", () => connection.destroy());
    connectionHandlers[getFaultName()](connection);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  return {
    url: `smtp://127.0.0.1:${getListeningPort(proxy)}`,
    close: () => once(proxy.close(), "close"),
  };
}
