import { users } from "../../src/db/schema/users.ts";
import { createDispatcher } from "../../src/modules/users/dispatcher-accounts.ts";
import { tasks } from "../../src/registry.ts";
import { importWeather } from "../../src/modules/weather/import-weather.ts";
import { insertSession } from "../../src/services/auth/insert-session.ts";
import { startServer } from "../../src/start-server.ts";
import { getUserView } from "../../src/views/users/get-user-view.ts";
import {
  deleteAllData,
  waitUntilQueueIdle,
} from "../support/database-state.ts";

/** What an end-to-end test can do to the server that a user cannot. */
export function createControls(host) {
  const { clock, paymentProcessor } = host.dependencies;

  const paymentProcessorsByMode = {
    working: paymentProcessor,
    not_connected: undefined,
    declines_refunds: {
      ...paymentProcessor,
      refundCharge: async () => ({ outcome: "declined" }),
    },
    loses_charge_response: {
      ...paymentProcessor,
      async chargeCard(charge) {
        await paymentProcessor.chargeCard(charge);
        throw new Error("chargeCard response was lost");
      },
    },
  };

  return {
    async resetServer() {
      await deleteAllData(host.server.context.pool);
      host.server.context.paymentProcessor = paymentProcessor;
      clock.resetTime();
    },

    async restartServer() {
      const { context, port } = host.server;
      await host.server.stop();
      host.server = await startServer(
        { ...context.config, port },
        host.dependencies,
      );
    },

    /** Returns what POST /auth/verify does, without sending a sign-in code over SMTP. */
    async createSession({ email }) {
      const { context } = host.server;
      const [user] = await context.db
        .insert(users)
        .values({ email, createdAt: clock.now() })
        .onConflictDoUpdate({ target: users.email, set: { email } })
        .returning();

      return {
        token: await insertSession(context.db, user, clock.now()),
        user: await getUserView(context, user.id),
      };
    },

    setPaymentProcessorMode({ mode }) {
      host.server.context.paymentProcessor = paymentProcessorsByMode[mode];
    },

    advanceTime: ({ durationMs }) => clock.advanceTime(durationMs),
    waitForIdleQueue: () => waitUntilQueueIdle(host.server.context.pool),
    runPeriodicTask: ({ name }) =>
      tasks.find((task) => task.name === name).run(host.server.context),
    createDispatcher: (dispatcher) =>
      createDispatcher(host.server.context.db, dispatcher, clock.now()),
    importWeather: ({ text }) =>
      importWeather(host.server.context.db, text, clock.now()),
  };
}
