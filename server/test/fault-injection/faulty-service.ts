import { setTimeout } from "node:timers/promises";
import { RECONCILE_AFTER_MS } from "../../src/services/payments/reconciliation.ts";

/** Long enough for reconciliation to void the operation's key first. */
const REQUEST_DELAY_MS = 2 * RECONCILE_AFTER_MS;

const CALL_FAULTS = {
  none: (callService) => callService(),

  async request_lost() {
    throw new Error("connect ECONNREFUSED");
  },

  async reply_lost(callService) {
    await callService();
    throw new Error("read ECONNRESET");
  },

  async request_delayed(callService) {
    await setTimeout(REQUEST_DELAY_MS);
    return callService();
  },

  async reply_hangs(callService) {
    await callService();
    return new Promise(() => undefined);
  },
};

/** Wraps every method of `service`. For each call, `getFaultName` returns a key of `CALL_FAULTS`. */
export function createFaultyService(service, getFaultName) {
  return new Proxy(service, {
    get:
      (_target, methodName) =>
      (...methodArguments) =>
        CALL_FAULTS[getFaultName()](() =>
          service[methodName](...methodArguments),
        ),
  });
}
