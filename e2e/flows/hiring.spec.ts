import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/accounts";
import { createQuotedJob } from "../factories/hiring";
import { createPostedOpenJob, offerQuote } from "../factories/jobs";
import { expect, test } from "../support/fixtures";
import {
  disconnectNetwork,
  findButton,
  findSheet,
  findText,
  reconnectNetwork,
  tapButton,
} from "../support/page-actions";

test("hiring one of two quotes matches the job and marks the other lost", async ({
  server,
  openApp,
}) => {
  const dana = await createApprovedMechanic(server);
  const sam = await createApprovedMechanic(server, {
    displayName: "Sam Becker",
  });
  const { job, operator } = await createPostedOpenJob(server);
  await offerQuote(dana, job);
  await offerQuote(sam, job, { rateCents: 12_000 });
  const page = await openApp(operator, `/jobs/${job.id}`);

  await tapButton(page, "Hire Dana Ortiz");
  await tapButton(page, "Hire for $650.00");

  await expect(
    page.getByRole("progressbar", { name: "Matched" }),
  ).toBeVisible();
  expect((await operator.api.get(`/jobs/${job.id}/quotes`)).items).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ mechanicId: dana.id, status: "hired" }),
      expect.objectContaining({ mechanicId: sam.id, status: "lost" }),
    ]),
  );
});

test("a new quote with an earlier arrival appears first in the open list", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createQuotedJob(server);
  const sam = await createApprovedMechanic(server, {
    displayName: "Sam Becker",
  });
  const page = await openApp(operator, `/jobs/${job.id}`);
  await findButton(page, "Hire Dana Ortiz").waitFor();

  await offerQuote(sam, job, {
    etaAt: new Date(Date.now() + 20 * 60_000).toISOString(),
  });

  await expect(findButton(page, /Sam Becker.*Soonest/)).toBeVisible();
  const samButton = await findButton(page, "Hire Sam Becker").boundingBox();
  const danaButton = await findButton(page, "Hire Dana Ortiz").boundingBox();
  expect(samButton.y).toBeLessThan(danaButton.y);
});

test("a quote that is revised during confirmation cannot be hired", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createQuotedJob(server);
  const page = await openApp(operator, `/jobs/${job.id}`);
  await tapButton(page, "Hire Dana Ortiz");

  await offerQuote(mechanic, job, { hours: 5 });

  await expect(findText(page, "Quote withdrawn")).toBeVisible();
  await expect(findButton(page, /^Hire for/)).toBeHidden();
});

test("a suspended mechanic's quote leaves the open list", async ({
  server,
  openApp,
}) => {
  const { job, operator, mechanic } = await createQuotedJob(server);
  const dispatcher = await createDispatcher(server);
  const page = await openApp(operator, `/jobs/${job.id}`);
  await findButton(page, "Hire Dana Ortiz").waitFor();

  await dispatcher.api.post(`/dispatch/mechanics/${mechanic.id}/suspend`, {
    reason: "Certificate revoked",
  });

  await expect(findButton(page, "Hire Dana Ortiz")).toBeHidden();
});

test("hiring offline is blocked until Retry is tapped", async ({
  server,
  openApp,
}) => {
  const { job, operator } = await createQuotedJob(server);
  const page = await openApp(operator, `/jobs/${job.id}`);
  await tapButton(page, "Hire Dana Ortiz");
  await disconnectNetwork(page);
  await tapButton(page, "Hire for $650.00");
  await findButton(findSheet(page), "Retry").waitFor();

  await reconnectNetwork(page);
  await tapButton(findSheet(page), "Retry");

  await expect(
    page.getByRole("progressbar", { name: "Matched" }),
  ).toBeVisible();
});

test("a quote opens its mechanic's profile", async ({ server, openApp }) => {
  const { job, operator } = await createQuotedJob(server);
  const page = await openApp(operator, `/jobs/${job.id}`);

  await tapButton(page, /^Dana Ortiz/);

  await expect(findText(page, "Verified A&P mechanic")).toBeVisible();
});
