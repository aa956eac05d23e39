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
