import { describe, expect, it } from "vitest";
import { sendReceipt } from "../../src/modules/payments/send-receipt.ts";
import {
  createDoneJob,
  createWorkingJob,
  postStatus,
  WORK_SUMMARY,
} from "../factories/jobs.ts";
import { createPaidJob } from "../factories/payments.ts";
import { createOperatorWithCard } from "../factories/saved-cards.ts";
import {
  createMember,
  deleteMember,
  patchMember,
  putOnSiteMember,
} from "../factories/teams.ts";
import { listNotifications } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { context, inbox, useDelivery } from "../support/test-server.ts";

useDelivery();

describe("the notice of Done", () => {
  it("tells billing when the card on file is charged", async () => {
    const operator = await createOperatorWithCard();
    const billing = await createMember(operator, "billing");

    await createDoneJob({ operator });

    const [notice] = await listNotifications(billing, "payment_reminder");
    expect(notice.body).toContain("charged in 48 hours");
  });

  it("tells billing that the aircraft could not be reached", async () => {
    const { job, operator, mechanic } = await createWorkingJob();
    const billing = await createMember(operator, "billing");

    await getSuccessBody(
      postStatus(mechanic, job, {
        status: "done",
        workSummary: WORK_SUMMARY,
        repairOutcome: "could_not_reach",
      }),
    );

    const [notice] = await listNotifications(billing, "payment_reminder");
    expect(notice.title).toBe("Could not reach the aircraft: N123AB at KDEN");
  });

  it("does not ask crew to pay", async () => {
    const { job, operator, mechanic } = await createWorkingJob();
    const crew = await createMember(operator, "crew");
    await getSuccessBody(putOnSiteMember(operator, job, crew));

    await getSuccessBody(
      postStatus(mechanic, job, { status: "done", workSummary: WORK_SUMMARY }),
    );

    expect(await listNotifications(crew, "job_status")).toMatchObject([
      { body: "Read the work summary." },
    ]);
  });
});

it.each([
  ["was removed", deleteMember],
  ["became crew", (manager, member) => patchMember(manager, member, "crew")],
])(
  "sends no queued receipt to a billing member who %s",
  async (_, revokeAccess) => {
    const { operator, payment } = await createPaidJob();
    const billing = await createMember(operator, "billing");
    await getSuccessBody(revokeAccess(operator, billing));

    await sendReceipt(context, { paymentId: payment.id, userId: billing.id });

    expect(inbox.listEmails(billing.email)).toEqual([]);
  },
);
