import { describe, expect, it } from "vitest";

import {
  createDispatcher,
  removeDispatcher,
} from "../../src/modules/users/dispatcher-accounts.ts";
import {
  createEmailAddress,
  createOperator,
  createUser,
} from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";
import { requestSignInCode, submitSignInCode } from "../support/sign-in.ts";
import { clock, context } from "../support/test-server.ts";
import { waitUntil } from "../support/wait-until.ts";

function createDispatcherWithEmail(email) {
  return createDispatcher(
    context.db,
    { email, displayName: "Morgan Hale" },
    clock.now(),
  );
}

describe("createDispatcher", () => {
  it("lets the address sign in as a dispatcher", async () => {
    const email = createEmailAddress();
    await createDispatcherWithEmail(email);

    const response = await submitSignInCode(
      email,
      await requestSignInCode(email),
    );

    expect(response.body.user).toMatchObject({
      role: "dispatcher",
      displayName: "Morgan Hale",
    });
  });

  it("promotes a user who has no role", async () => {
    const user = await createUser();

    const dispatcher = await createDispatcherWithEmail(user.email);

    expect(dispatcher).toMatchObject({ id: user.id, role: "dispatcher" });
  });

  it("ends a promoted user's earlier session", async () => {
    const user = await createUser();

    await createDispatcherWithEmail(user.email);

    expect((await user.client.get("/me")).status).toBe(401);
  });

  it("leaves an operator's account unchanged", async () => {
    const operator = await createOperator();

    await expect(
      createDispatcherWithEmail(operator.email),
    ).rejects.toMatchObject({ code: "role_already_picked" });

    const response = await operator.client.get("/me");
    expect(response.body).toMatchObject({
      role: "operator",
      displayName: operator.displayName,
    });
  });
});

describe("removeDispatcher", () => {
  it("ends the dispatcher's sessions at once", async () => {
    const dispatcher = await createUser({ role: "dispatcher" });

    await removeDispatcher(context.db, dispatcher.email, clock.now());

    expect((await dispatcher.client.get("/dispatch/jobs")).status).toBe(401);
  });

  it("closes their sockets", async () => {
    const dispatcher = await createUser({ role: "dispatcher" });
    const { socket } = await connectSocket(dispatcher);

    await removeDispatcher(context.db, dispatcher.email, clock.now());

    expect(await waitUntil(() => socket.disconnected)).toBe(true);
  });

  it("leaves the address with no role at its next sign-in", async () => {
    const { email } = await createUser({ role: "dispatcher" });
    await removeDispatcher(context.db, email, clock.now());

    const response = await submitSignInCode(
      email,
      await requestSignInCode(email),
    );

    expect(response.body.user.role).toBeNull();
  });

  it("refuses an operator's address", async () => {
    const { email } = await createOperator();

    await expect(
      removeDispatcher(context.db, email, clock.now()),
    ).rejects.toMatchObject({ code: "not_found" });
  });
});
