import { describe, expect, it } from "vitest";
import {
  createDoneJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  createPostedOpenJob,
  fetchActivity,
  fetchJob,
  patchJob,
  postCancellation,
  postJob,
} from "../factories/jobs.ts";
import { createPaidJob, payJob, refundJob } from "../factories/payments.ts";
import { uploadPhoto } from "../factories/photos.ts";
import { createQuotedJob, hireQuote } from "../factories/quotes.ts";
import {
  createMember,
  createTeam,
  putOnSiteMember,
} from "../factories/teams.ts";
import { createOperator, listNotifications } from "../factories/users.ts";
import { inbox, useDelivery, waitForIdleQueue } from "../support/test-server.ts";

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

describe("crew", () => {
  it("cannot post a budget", async () => {
    const { crew } = await createTeam();

    const response = await postJob(crew);

    expect(response.body).toMatchObject({
      status: 403,
      title: "Only a manager can do this",
    });
  });

  it("can edit a manager's posted job", async () => {
    const { manager, crew } = await createTeam();
    const { job } = await createPostedBudgetJob({ operator: manager });

    const response = await patchJob(crew, job, { accessNote: "Hangar 4" });

    expect(response.body.accessNote).toBe("Hangar 4");
  });

  it.each([
    ["crew", 200],
    ["manager", 403],
  ])("cancelling a job that %s posted gets %d", async (poster, status) => {
    const team = await createTeam();
    const { job } = await createPostedOpenJob({ operator: team[poster] });

    expect((await postCancellation(team.crew, job)).status).toBe(status);
  });

  it("cannot cancel their job once a manager has hired", async () => {
    const { manager, crew } = await createTeam();
    const { job, quote } = await createQuotedJob({ operator: crew });
    await hireQuote(manager, quote);

    expect((await postCancellation(crew, job)).status).toBe(403);
  });

  it("is told that hiring is restricted", async () => {
    const { crew } = await createTeam();

    const { job } = await createPostedOpenJob({ operator: crew });

    expect(job.allowedActions).not.toContain("hire");
    expect(job.team.restrictedActions).toEqual(["hire"]);
  });
});

it("shows no team on the job of someone who works alone", async () => {
  const { job, mechanic, operator } = await createMatchedBudgetJob();

  expect((await fetchJob(operator, job)).team).toBeNull();
  expect((await fetchJob(mechanic, job)).contactName).toBeNull();
});

it("lets a member repost a teammate's photos", async () => {
  const { manager, crew } = await createTeam();
  const photoKeys = [await uploadPhoto(crew)];
  await createPostedOpenJob({ operator: crew, photoKeys });

  const response = await postJob(manager, { photoKeys });

  expect(response.body.photoKeys).toEqual(photoKeys);
});

it("gives every member the repeat discount", async () => {
  const { founder, manager } = await createTeam();
  await createPaidJob({ operator: manager });

  const { job } = await createPostedBudgetJob({ operator: founder });

  expect(job.repeatDiscount).toBe(true);
});

describe("the person at the aircraft", () => {
  it("is the poster by default", async () => {
    const { manager, crew } = await createTeam();
    const { job, quote, mechanic } = await createQuotedJob({ operator: crew });

    await hireQuote(manager, quote);

    expect(await fetchJob(mechanic, job)).toMatchObject({
      operatorName: "Front Range Charter",
      contactName: "Kim Osei",
      contactPhone: "3035550102",
    });
  });

  it("is hidden from a mechanic who only quoted", async () => {
    const { crew } = await createTeam();

    const { job, mechanic } = await createQuotedJob({ operator: crew });

    expect((await fetchJob(mechanic, job)).contactName).toBeNull();
  });

  it("can be named when posting", async () => {
    const { manager, crew } = await createTeam();

    const response = await postJob(manager, { onSiteUserId: crew.id });

    expect(response.body.contactPhone).toBe("3035550102");
  });

  it("replaces the previous person's number", async () => {
    const { manager, crew } = await createTeam();
    const { job, mechanic } = await createMatchedBudgetJob({
      operator: manager,
      contactPhone: "3035550177",
    });

    await putOnSiteMember(manager, job, crew).expect(200);

    expect((await fetchJob(mechanic, job)).contactPhone).toBe("3035550102");
  });

  it.each([
    ["a billing member", ({ billing }) => billing],
    ["another account's member", () => createOperator()],
  ])("cannot be %s", async (_name, getMember) => {
    const team = await createTeam();
    const { id } = await getMember(team);

    const response = await postJob(team.manager, { onSiteUserId: id });

    expect(response.body.errors).toMatchObject([{ field: "onSiteUserId" }]);
  });
});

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

it("names in Activity who posted and who hired", async () => {
  const { manager, crew, billing } = await createTeam();
  const { job, quote } = await createQuotedJob({ operator: crew });
  await hireQuote(manager, quote);

  const items = await fetchActivity(billing, job);

  expect(items.map(({ text }) => text)).toEqual([
    "Alex Reed hired Dana Ortiz",
    "Kim Osei posted the job",
  ]);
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
