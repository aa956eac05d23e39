import { beforeEach, expect, it } from "vitest";
import { policyAcceptances } from "../../src/db/schema/auth.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import { createEmailAddress } from "../factories/users.ts";
import { anonymousClient } from "../support/clients.ts";
import { createWrongCode, requestSignInCode } from "../support/sign-in.ts";
import { clock, context } from "../support/test-server.ts";

const POLICIES = {
  termsUrl: "https://rampside.example/terms",
  privacyUrl: "https://rampside.example/privacy",
};

let email;
beforeEach(() => {
  email = createEmailAddress();
});

function postVerification(code, acceptedPolicies) {
  return anonymousClient
    .post("/auth/verify")
    .send({ email, code, acceptedPolicies });
}

async function signIn(acceptedPolicies) {
  return postVerification(await requestSignInCode(email), acceptedPolicies);
}

function listAcceptances() {
  return context.db.select().from(policyAcceptances);
}

it("records the accepted policies at sign-up", async () => {
  const response = await signIn(POLICIES);

  expect(await listAcceptances()).toEqual([
    {
      ...POLICIES,
      userId: response.body.user.id,
      acceptedAt: expect.any(Date),
    },
  ]);
});

it("keeps the time of the first acceptance at a later sign-in", async () => {
  await signIn(POLICIES);
  const firstAcceptances = await listAcceptances();
  clock.advanceTime(DAY_MS);

  await signIn(POLICIES);

  expect(await listAcceptances()).toEqual(firstAcceptances);
});

it("records the acceptance of terms at a new URL beside the first", async () => {
  await signIn(POLICIES);

  await signIn({ ...POLICIES, termsUrl: "https://rampside.example/terms-2" });

  expect(await listAcceptances()).toHaveLength(2);
});

it("records nothing for a client that sends no policies", async () => {
  const response = await signIn(undefined);

  expect(response.status).toBe(200);
  expect(await listAcceptances()).toEqual([]);
});

it("records nothing for a wrong code", async () => {
  const code = await requestSignInCode(email);

  await postVerification(createWrongCode(code), POLICIES);

  expect(await listAcceptances()).toEqual([]);
});

it("stores a URL with a NUL character in its percent-encoded form", async () => {
  await signIn({ ...POLICIES, termsUrl: "https://rampside.example/a\u0000b" });

  expect(await listAcceptances()).toMatchObject([
    { termsUrl: "https://rampside.example/a%00b" },
  ]);
});
