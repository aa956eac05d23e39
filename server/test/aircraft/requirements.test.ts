import { expect, it } from "vitest";
import { addAircraft, listAircraft } from "../factories/aircraft.ts";
import { createPostedBudgetJob } from "../factories/jobs.ts";
import { createOperator } from "../factories/users.ts";

const requiredQualifications = ["drug_testing_program"];

it("saves a job's requirements with its aircraft", async () => {
  const { operator } = await createPostedBudgetJob({ requiredQualifications });

  expect(await listAircraft(operator)).toMatchObject([
    { requiredQualifications },
  ]);
});

it("keeps them when a later job has none", async () => {
  const { operator } = await createPostedBudgetJob({ requiredQualifications });

  await createPostedBudgetJob({ operator });

  expect(await listAircraft(operator)).toMatchObject([
    { requiredQualifications },
  ]);
});

it("keeps those that the operator set on the aircraft when a job has others", async () => {
  const operator = await createOperator();
  const { tailNumber } = await addAircraft(operator, {
    requiredQualifications,
  });

  await createPostedBudgetJob({
    operator,
    tailNumber,
    requiredQualifications: ["inspection_authorization"],
  });

  expect(await listAircraft(operator)).toMatchObject([
    { requiredQualifications },
  ]);
});

it("clears them on request", async () => {
  const operator = await createOperator();
  const { id } = await addAircraft(operator, { requiredQualifications });

  const response = await operator.client
    .patch(`/aircraft/${id}`)
    .send({ requiredQualifications: [] });

  expect(response.body.requiredQualifications).toEqual([]);
});
