import { io } from "socket.io-client";

/** Socket.IO's packet that confirms an authenticated connection. */
const CONNECT_PACKET_PREFIX = "40";

function waitForSocketConnection(page) {
  return new Promise((resolve) => {
    page.on("websocket", (webSocket) => {
      webSocket.on("framereceived", ({ payload }) => {
        if (payload.startsWith(CONNECT_PACKET_PREFIX)) {
          resolve();
        }
      });
    });
  });
}

/** A Socket.IO client with no app. The caller disconnects it. */
export function connectSocket(server, account) {
  const socket = io(server.apiUrl, {
    transports: ["websocket"],
    auth: { token: account.token },
    forceNew: true,
  });

  return new Promise((resolve) =>
    socket.once("connect", () => resolve(socket)),
  );
}

/** Opens the app and waits for its socket, for tests of an event that is not fetched again later. */
export async function openConnectedApp(openApp, account, path = "/") {
  let connection;
  const page = await openApp(account, path, {
    beforeLoad(newPage) {
      connection = waitForSocketConnection(newPage);
    },
  });

  await connection;
  return page;
}
