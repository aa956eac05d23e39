import { expect, it } from "vitest";
import { addAircraft, listAircraft } from "../factories/aircraft.ts";
import { createPostedBudgetJob } from "../factories/jobs.ts";
import { createDispatcher, createOperator } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";

async function correctTailNumber(operator, tailNumber) {
  const [aircraft] = await listAircraft(operator);

  return getSuccessBody(
    operator.client.patch(`/aircraft/${aircraft.id}`).send({ tailNumber }),
  );
}

it("keeps one aircraft for jobs with and without the hyphen", async () => {
  const { operator } = await createPostedBudgetJob({ tailNumber: "C-GABC" });

  await createPostedBudgetJob({ operator, tailNumber: "CGABC" });

  expect(await listAircraft(operator)).toMatchObject([
    { tailNumber: "C-GABC", jobCount: 2 },
  ]);
});

it("returns the saved aircraft when it is added without the hyphen", async () => {
  const operator = await createOperator();
  const savedAircraft = await addAircraft(operator, { tailNumber: "C-GABC" });

  const addedAircraft = await addAircraft(operator, { tailNumber: "CGABC" });

  expect(addedAircraft.id).toBe(savedAircraft.id);
});

it("lists a job under its aircraft after two corrections", async () => {
  const { job, operator } = await createPostedBudgetJob({
    tailNumber: "N100AA",
  });
  await correctTailNumber(operator, "N100AC");

  const aircraft = await correctTailNumber(operator, "N100AB");

  const { items } = await getSuccessBody(
    operator.client.get(`/aircraft/${aircraft.id}/jobs`),
  );
  expect(items).toMatchObject([{ id: job.id }]);
});

it("gives no jobs to a new aircraft with the tail number from before a correction", async () => {
  const { operator } = await createPostedBudgetJob({ tailNumber: "N100AA" });
  await correctTailNumber(operator, "N100AB");

  const aircraft = await addAircraft(operator, { tailNumber: "N100AA" });

  expect(aircraft.jobCount).toBe(0);
});

it("finds a job on the Board without the hyphen", async () => {
  const { job } = await createPostedBudgetJob({ tailNumber: "C-GABC" });
  const dispatcher = await createDispatcher();

  const { items } = await getSuccessBody(
    dispatcher.client.get("/dispatch/jobs?tailNumber=cgabc"),
  );

  expect(items).toMatchObject([{ id: job.id }]);
});
