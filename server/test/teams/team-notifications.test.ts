import { describe, expect, it } from "vitest";
import { createDoneJob, fetchActivity } from "../factories/jobs.ts";
import { createPaidJob, payJob, refundJob } from "../factories/payments.ts";
import { createQuotedJob, hireQuote } from "../factories/quotes.ts";
import { createMember, createTeam } from "../factories/teams.ts";
import { listNotifications } from "../factories/users.ts";
import {
  inbox,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";

useDelivery();

/** The keys of the `members` who have a notification of `type`. */
async function listRecipientNames(members, type) {
  await waitForIdleQueue();
  const names = [];
  for (const [name, member] of Object.entries(members)) {
    if ((await listNotifications(member, type)).length > 0) {
      names.push(name);
    }
  }

  return names;
}

describe("notices", () => {
  it("about a job go to managers, the poster and the person at the aircraft", async () => {
    const team = await createTeam();
    const onSite = await createMember(team.founder, "crew");
    const otherCrew = await createMember(team.founder, "crew");

    await createQuotedJob({ operator: team.crew, onSiteUserId: onSite.id });

    expect(
      await listRecipientNames({ ...team, onSite, otherCrew }, "first_quote"),
    ).toEqual(["founder", "manager", "crew", "onSite"]);
  });

  it("about money go to managers and billing", async () => {
    const team = await createTeam();
    const { job } = await createPaidJob({
      operator: team.manager,
      onSiteUserId: team.crew.id,
    });

    await refundJob(job);

    expect(await listRecipientNames(team, "refund")).toEqual([
      "founder",
      "manager",
      "billing",
    ]);
  });

  it("tell billing that a bill is ready", async () => {
    const team = await createTeam();

    await createDoneJob({ operator: team.manager });

    expect(await listRecipientNames(team, "payment_reminder")).toEqual([
      "billing",
    ]);
  });

  it("tell the poster who hired", async () => {
    const { manager, crew } = await createTeam();
    const { quote } = await createQuotedJob({ operator: crew });

    await hireQuote(manager, quote);

    expect(await listNotifications(crew, "job_matched")).toMatchObject([
      { body: "Alex Reed hired a mechanic." },
    ]);
  });
});

describe("a payment by billing", () => {
  async function createTeamWithPaidJob() {
    const team = await createTeam();
    const { job } = await createDoneJob({ operator: team.manager });
    await payJob({ job, operator: team.billing });
    await waitForIdleQueue();

    return { team, job };
  }

  it("is recorded in Activity with the payer's name", async () => {
    const { team, job } = await createTeamWithPaidJob();

    const [latestItem] = await fetchActivity(team.crew, job);

    expect(latestItem.text).toBe("Max Vidal paid $800.00");
  });

  it("is notified to the managers", async () => {
    const { team } = await createTeamWithPaidJob();

    expect(await listRecipientNames(team, "job_paid")).toEqual([
      "founder",
      "manager",
    ]);
  });

  it("has its receipt emailed to managers and billing", async () => {
    const { team } = await createTeamWithPaidJob();

    const recipientNames = Object.keys(team).filter((name) =>
      inbox
        .listEmails(team[name].email)
        .some(({ subject }) => subject.includes("receipt")),
    );

    expect(recipientNames).toEqual(["founder", "manager", "billing"]);
  });
});
