/** Runs a server process's calls to external services in the test process, where their state survives a kill. */

/** For the server process. Every method of the returned object calls the parent's service of that name. */
export function createRemoteService(serviceName) {
  const pendingCalls = new Map();
  let callCount = 0;

  process.on("message", (reply) => pendingCalls.get(reply.callId)?.(reply));

  async function callMethod(methodName, methodArguments) {
    const callId = `${serviceName}:${callCount++}`;
    const reply = await new Promise((resolve) => {
      pendingCalls.set(callId, resolve);
      process.send({ callId, serviceName, methodName, methodArguments });
    });
    pendingCalls.delete(callId);

    if (reply.errorMessage) {
      throw new Error(reply.errorMessage);
    }
    return reply.result;
  }

  return new Proxy(
    {},
    {
      get:
        (_target, methodName) =>
        (...methodArguments) =>
          callMethod(methodName, methodArguments),
    },
  );
}

/** For the test process. */
export function serveRemoteCalls(childProcess, services) {
  childProcess.on("message", async (call) => {
    const { callId, serviceName, methodName, methodArguments } = call;
    const reply = await services[serviceName][methodName](
      ...methodArguments,
    ).then(
      (result) => ({ callId, result }),
      (error) => ({ callId, errorMessage: error.message }),
    );

    childProcess.send(reply, (error) => {
      if (error && !childProcess.killed) {
        throw error;
      }
    });
  });
}
