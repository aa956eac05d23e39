import { describe, expect, it } from "vitest";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  createPostedOpenJob,
  fetchActivity,
  fetchJob,
  patchJob,
  postCancellation,
  postJob,
} from "../factories/jobs.ts";
import { createPaidJob } from "../factories/payments.ts";
import { uploadPhoto } from "../factories/photos.ts";
import { createQuotedJob, hireQuote } from "../factories/quotes.ts";
import { createTeam, putOnSiteMember } from "../factories/teams.ts";
import { createOperator } from "../factories/users.ts";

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
