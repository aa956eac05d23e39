/** Resolves to the response body, and rejects if the request was refused. */
async function sendRequest(method, url, { token, body }) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { "Content-Type": "application/json" }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });

  if (!response.ok) {
    throw new Error(
      `${method} ${url} responded ${response.status}: ${await response.text()}`,
    );
  }

  return response.status === 204 ? undefined : response.json();
}

/** The API, and the controls of server/test/e2e-host/controls.ts. */
export function createServerHandle({ apiPort, appPort }) {
  function createApiClient(token) {
    const bindMethod = (method) => (path, body) =>
      sendRequest(method, `http://127.0.0.1:${apiPort}${path}`, {
        token,
        body,
      });

    return {
      get: bindMethod("GET"),
      post: bindMethod("POST"),
      put: bindMethod("PUT"),
      patch: bindMethod("PATCH"),
      delete: bindMethod("DELETE"),
    };
  }

  function runControl(name, body = {}) {
    return sendRequest("POST", `http://127.0.0.1:${appPort}/controls/${name}`, {
      body,
    });
  }

  return {
    apiUrl: `http://127.0.0.1:${apiPort}`,
    createApiClient,
    /** Newest first. */
    listEmails: async (to) =>
      (await createApiClient().get(`/dev/emails?to=${encodeURIComponent(to)}`))
        .items,
    resetServer: () => runControl("resetServer"),
    restartServer: () => runControl("restartServer"),
    setPaymentProcessorMode: (mode) =>
      runControl("setPaymentProcessorMode", { mode }),
    /** Moves the server's clock only. A negative duration creates history. */
    advanceTime: (durationMs) => runControl("advanceTime", { durationMs }),
    waitForIdleQueue: () => runControl("waitForIdleQueue"),
    runPeriodicTask: (name) => runControl("runPeriodicTask", { name }),
    createSession: (email) => runControl("createSession", { email }),
    createDispatcher: (dispatcher) =>
      runControl("createDispatcher", dispatcher),
    importWeather: (text) => runControl("importWeather", { text }),
  };
}
