import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { createEmailAddress } from "../factories/users.ts";
import {
  createWrongCode,
  postCodeRequest,
  requestSignInCode,
  submitSignInCode,
} from "../support/sign-in.ts";
import {
  config,
  context,
  useProductionRateLimits,
} from "../support/test-server.ts";

let email;
let owner;
let stranger;
beforeEach(() => {
  useProductionRateLimits();
  email = createEmailAddress();
  owner = { deviceId: randomUUID(), ipAddress: "203.0.113.1" };
  stranger = { deviceId: randomUUID(), ipAddress: "198.51.100.1" };
});

async function signIn(sender) {
  return submitSignInCode(
    email,
    await requestSignInCode(email, sender),
    sender,
  );
}

function setQuotaToZero(limitName) {
  config.rateLimits[limitName] = { maxCount: 0, windowSeconds: 60 };
}

function repeatRequest(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

describe("a code requested with a deviceId", () => {
  it("works from another network", async () => {
    const code = await requestSignInCode(email, owner);

    const response = await submitSignInCode(email, code, {
      ...owner,
      ipAddress: "192.0.2.7",
    });

    expect(response.status).toBe(200);
  });

  describe.each([
    ["another deviceId", "another-device"],
    ["no deviceId", undefined],
  ])("and a request with %s", (_description, deviceId) => {
    it("cannot be used", async () => {
      const code = await requestSignInCode(email, owner);

      const response = await submitSignInCode(email, code, {
        ...owner,
        deviceId,
      });

      expect(response.body.code).toBe("invalid_code");
    });

    it("is not replaced", async () => {
      const code = await requestSignInCode(email, owner);

      await requestSignInCode(email, { ...owner, deviceId });

      expect((await submitSignInCode(email, code, owner)).status).toBe(200);
    });

    it("is not exhausted", async () => {
      const code = await requestSignInCode(email, owner);

      await repeatRequest(5, () =>
        submitSignInCode(email, createWrongCode(code), { ...owner, deviceId }),
      );

      expect((await submitSignInCode(email, code, owner)).status).toBe(200);
    });
  });
});

describe("one IP address", () => {
  it("cannot spend the email address's codes, with any number of deviceIds", async () => {
    await repeatRequest(25, () =>
      postCodeRequest(email, { ...stranger, deviceId: randomUUID() }),
    );

    expect((await signIn(owner)).status).toBe(200);
  });

  it("cannot spend the email address's guesses", async () => {
    config.rateLimits.guessesPerEmailAndIpAddress = {
      maxCount: 2,
      windowSeconds: 60,
    };
    config.rateLimits.guessesPerEmail = { maxCount: 4, windowSeconds: 60 };
    const code = await requestSignInCode(email, stranger);

    await repeatRequest(5, () =>
      submitSignInCode(email, createWrongCode(code), stranger),
    );

    expect((await signIn(owner)).status).toBe(200);
  });

  it.each([
    ["2001:db8:1:100::1", "2001:db8:1:1ff:abcd::2", 429],
    ["2001:db8:1:100::1", "2001:db8:1:200::1", 204],
    ["203.0.113.1", "::ffff:203.0.113.1", 429],
    ["203.0.113.1", "203.0.113.2", 204],
  ])(
    "%s at its limit gives %s the status %i",
    async (limitedAddress, ipAddress, expectedStatus) => {
      await repeatRequest(5, () =>
        postCodeRequest(email, { ipAddress: limitedAddress }),
      );

      const response = await postCodeRequest(email, { ipAddress });

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe.each(["codesPerEmail", "guessesPerEmail"])(
  "when %s is exhausted",
  (limitName) => {
    it("an unknown device cannot sign in", async () => {
      setQuotaToZero(limitName);

      const response =
        limitName === "codesPerEmail"
          ? await postCodeRequest(email, owner)
          : await signIn(owner);

      expect(response.body.code).toBe("rate_limited");
    });

    it("a device that has signed in before can", async () => {
      await signIn(owner);
      setQuotaToZero(limitName);

      expect((await signIn(owner)).status).toBe(200);
    });
  },
);

describe("a device that has signed in before", () => {
  it("is not limited by others on its network", async () => {
    await signIn(owner);

    setQuotaToZero("codesPerIpAddress");

    expect((await signIn(owner)).status).toBe(200);
  });

  it("gets five codes an hour", async () => {
    await signIn(owner);
    await repeatRequest(5, () => requestSignInCode(email, owner));

    expect((await postCodeRequest(email, owner)).status).toBe(429);
  });

  it("is unknown to every other account", async () => {
    const otherEmail = createEmailAddress();
    await signIn(owner);
    setQuotaToZero("codesPerEmail");

    expect((await postCodeRequest(otherEmail, owner)).status).toBe(429);
  });
});

describe("a failed send", () => {
  async function failCodeRequests(requestCount) {
    const sendEmail = vi
      .spyOn(context.mailer, "sendEmail")
      .mockRejectedValue(new Error("connection refused"));
    await repeatRequest(requestCount, () => postCodeRequest(email, owner));
    sendEmail.mockRestore();
  }

  it("spends no quota", async () => {
    await failCodeRequests(5);

    expect((await signIn(owner)).status).toBe(200);
  });

  it("leaves the previous code valid", async () => {
    const code = await requestSignInCode(email, owner);

    await failCodeRequests(1);

    expect((await submitSignInCode(email, code, owner)).status).toBe(200);
  });
});
