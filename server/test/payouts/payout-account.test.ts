import { describe, expect, it } from "vitest";
import { createBankAccount } from "../factories/payment-methods.ts";
import { createPaidJob } from "../factories/payments.ts";
import {
  createMechanicWithPayoutAccount,
  createScheduledPayout,
  fetchPayouts,
  MONDAY_NOON,
  submitPayoutAccount,
} from "../factories/payouts.ts";
import {
  createApprovedMechanic,
  createMechanicWithStatus,
  createUser,
} from "../factories/users.ts";
import { DECLINED_ACCOUNT_NUMBER } from "../fakes/fake-payout-accounts.ts";
import { findStoredValues } from "../support/database-dump.ts";
import {
  dropNextRequest,
  removePaymentProcessor,
} from "../support/processor.ts";
import { clock, logLines } from "../support/test-server.ts";

describe("PUT /mechanic/payout-account", () => {
  it.each(["approved", "pending", "suspended"])(
    "connects the account of a mechanic who is %s",
    async (status) => {
      const response = await submitPayoutAccount(
        await createMechanicWithStatus(status),
      );

      expect(response.body.payoutAccountLast4).toBe("6789");
    },
  );

  it("accepts numbers with spaces and dashes", async () => {
    const response = await submitPayoutAccount(await createApprovedMechanic(), {
      routingNumber: " 0210-0002-1",
      accountNumber: "0001 2345 43-21 ",
    });

    expect(response.body.payoutAccountLast4).toBe("4321");
  });

  it.each([
    ["routingNumber", "021000022"],
    ["routingNumber", "000000000"],
    ["routingNumber", "21000021"],
    ["accountNumber", "123"],
    ["accountNumber", "12345678O"],
    ["accountNumber", DECLINED_ACCOUNT_NUMBER],
    ["accountHolderName", " "],
  ])("refuses %s %j", async (field, value) => {
    const response = await submitPayoutAccount(await createApprovedMechanic(), {
      [field]: value,
    });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });

  it("stores the routing and account numbers in no table", async () => {
    const { routingNumber, accountNumber } = createBankAccount();

    await createMechanicWithPayoutAccount();

    expect(await findStoredValues([routingNumber, accountNumber])).toEqual({});
  });

  it.each(["routingNumber", "accountNumber"])(
    "does not log %s",
    async (field) => {
      await createMechanicWithPayoutAccount();

      expect(logLines.join("")).not.toContain(createBankAccount()[field]);
    },
  );

  it("schedules held funds for the first payout date after connecting", async () => {
    clock.setTime(MONDAY_NOON);
    const { mechanic } = await createPaidJob();
    await createPaidJob({ mechanic });
    clock.setTime(new Date("2027-01-09T12:00:00Z"));

    const response = await submitPayoutAccount(mechanic);

    expect(response.body).toMatchObject({
      heldCents: 0,
      nextPayoutDate: "2027-01-15",
      nextPayoutCents: 136_000,
    });
  });

  it("keeps the scheduled payout when the account is replaced", async () => {
    const { mechanic } = await createScheduledPayout();

    await submitPayoutAccount(mechanic, { accountNumber: "99994321" });

    expect(await fetchPayouts(mechanic)).toMatchObject([
      { amountCents: 68_000, scheduledFor: "2027-01-08" },
    ]);
  });

  it("responds with 409 before the mechanic has applied", async () => {
    const response = await submitPayoutAccount(
      await createUser({ role: "mechanic" }),
    );

    expect(response.body).toMatchObject({
      status: 409,
      code: "application_required",
    });
  });

  it.each([
    ["missing", removePaymentProcessor],
    ["unreachable", () => dropNextRequest("createPayoutAccount")],
  ])(
    "responds with 503 when the processor is %s",
    async (_description, injectFault) => {
      injectFault();

      const response = await submitPayoutAccount(
        await createApprovedMechanic(),
      );

      expect(response.body).toMatchObject({
        status: 503,
        code: "payments_unavailable",
      });
    },
  );
});
