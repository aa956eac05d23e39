import { describe, expect, it } from "vitest";
import { createPostedBudgetJob, fetchJob } from "../factories/jobs.ts";
import { createOperator } from "../factories/users.ts";
import { addAircraft, listAircraft } from "../factories/aircraft.ts";
import { getSuccessBody } from "../support/clients.ts";

describe("posting a job", () => {
  it("saves the tail number and type", async () => {
    const { operator } = await createPostedBudgetJob({
      tailNumber: "N412KA",
      aircraftType: "King Air B200",
    });

    expect(await listAircraft(operator)).toMatchObject([
      { tailNumber: "N412KA", aircraftType: "King Air B200" },
    ]);
  });

  it.each([
    [null, "King Air"],
    ["King Air B200", "King Air B200"],
  ])(
    "with the type %j leaves the saved type as %j",
    async (aircraftType, expectedType) => {
      const { operator } = await createPostedBudgetJob({
        aircraftType: "King Air",
      });

      await createPostedBudgetJob({ operator, aircraftType });

      expect(await listAircraft(operator)).toMatchObject([
        { aircraftType: expectedType },
      ]);
    },
  );

  it.each(["King Air B200", null])(
    "keeps a type that was edited to %j",
    async (editedType) => {
      const { operator } = await createPostedBudgetJob({
        aircraftType: "King Air",
      });
      const [aircraft] = await listAircraft(operator);
      await operator.client
        .patch(`/aircraft/${aircraft.id}`)
        .send({ aircraftType: editedType });

      await createPostedBudgetJob({ operator, aircraftType: "King Air" });

      expect(await listAircraft(operator)).toMatchObject([
        { aircraftType: editedType },
      ]);
    },
  );

  it("does not save a removed aircraft again", async () => {
    const { operator } = await createPostedBudgetJob();
    const [aircraft] = await listAircraft(operator);
    await operator.client.delete(`/aircraft/${aircraft.id}`);

    await createPostedBudgetJob({ operator });

    expect(await listAircraft(operator)).toEqual([]);
  });
});

describe("GET /aircraft", () => {
  it("pages through aircraft, most recently used first", async () => {
    const operator = await createOperator();
    for (const tailNumber of ["N1", "N2", "N3", "N1"]) {
      await createPostedBudgetJob({ operator, tailNumber });
    }

    const firstPage = await getSuccessBody(
      operator.client.get("/aircraft?limit=2"),
    );
    const secondPage = await getSuccessBody(
      operator.client.get(`/aircraft?limit=2&cursor=${firstPage.nextCursor}`),
    );

    expect(firstPage.items).toMatchObject([
      { tailNumber: "N1" },
      { tailNumber: "N3" },
    ]);
    expect(secondPage).toMatchObject({
      items: [{ tailNumber: "N2" }],
      nextCursor: null,
    });
  });

  it("omits another operator's aircraft", async () => {
    await addAircraft(await createOperator());

    expect(await listAircraft(await createOperator())).toEqual([]);
  });
});

describe("POST /aircraft", () => {
  it("saves an aircraft under its normalized tail number", async () => {
    const operator = await createOperator();

    const response = await operator.client
      .post("/aircraft")
      .send({ tailNumber: " n 88sr" });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      tailNumber: "N88SR",
      aircraftType: null,
      jobCount: 0,
      spentCents: 0,
    });
  });

  it("refuses a saved tail number with another type, and keeps the saved one", async () => {
    const operator = await createOperator();
    const aircraft = await addAircraft(operator, {
      aircraftType: "King Air B200",
    });

    const response = await operator.client
      .post("/aircraft")
      .send({ tailNumber: aircraft.tailNumber, aircraftType: "Cirrus SR22" });

    expect(response.body.errors).toEqual([
      {
        field: "tailNumber",
        message: "You have already saved this tail number, as King Air B200",
      },
    ]);
    expect(await listAircraft(operator)).toEqual([aircraft]);
  });

  it.each([
    ["King Air B200", null],
    [null, "King Air B200"],
  ])(
    "has a type after adding it with %j and then %j",
    async (firstType, secondType) => {
      const operator = await createOperator();
      await addAircraft(operator, { aircraftType: firstType });

      expect(
        await addAircraft(operator, { aircraftType: secondType }),
      ).toMatchObject({ aircraftType: "King Air B200" });
    },
  );

  it("returns the same aircraft for a repeated request", async () => {
    const operator = await createOperator();
    const aircraft = await addAircraft(operator);

    expect(await addAircraft(operator)).toMatchObject({ id: aircraft.id });
  });
});

describe("PATCH /aircraft/{id}", () => {
  it.each([
    { tailNumber: "N88SR" },
    { aircraftType: "Cirrus SR22" },
    { aircraftType: null },
    {},
  ])("changes only the fields in %j", async (changes) => {
    const operator = await createOperator();
    const aircraft = await addAircraft(operator);

    const response = await operator.client
      .patch(`/aircraft/${aircraft.id}`)
      .send(changes);

    expect(response.body).toEqual({ ...aircraft, ...changes });
  });

  it("rejects the tail number of another saved aircraft", async () => {
    const operator = await createOperator();
    await addAircraft(operator, { tailNumber: "N88SR" });
    const aircraft = await addAircraft(operator);

    const response = await operator.client
      .patch(`/aircraft/${aircraft.id}`)
      .send({ tailNumber: "N88SR" });

    expect(response.body.errors).toEqual([
      {
        field: "tailNumber",
        message: "You have already saved this tail number",
      },
    ]);
  });

  it("responds to another operator with 404", async () => {
    const aircraft = await addAircraft(await createOperator());
    const otherOperator = await createOperator();

    const response = await otherOperator.client
      .patch(`/aircraft/${aircraft.id}`)
      .send({ tailNumber: "N88SR" });

    expect(response.status).toBe(404);
  });
});

describe("DELETE /aircraft/{id}", () => {
  it("removes the aircraft and keeps its jobs", async () => {
    const { job, operator } = await createPostedBudgetJob();
    const [aircraft] = await listAircraft(operator);

    await operator.client.delete(`/aircraft/${aircraft.id}`);

    expect(await listAircraft(operator)).toEqual([]);
    expect(await fetchJob(operator, job)).toMatchObject({
      tailNumber: aircraft.tailNumber,
    });
  });

  it("succeeds when it is repeated", async () => {
    const operator = await createOperator();
    const aircraft = await addAircraft(operator);
    await operator.client.delete(`/aircraft/${aircraft.id}`);

    const response = await operator.client.delete(`/aircraft/${aircraft.id}`);

    expect(response.status).toBe(204);
  });

  it("does not remove another operator's aircraft", async () => {
    const operator = await createOperator();
    const aircraft = await addAircraft(operator);
    const otherOperator = await createOperator();

    await otherOperator.client.delete(`/aircraft/${aircraft.id}`);

    expect(await listAircraft(operator)).toEqual([aircraft]);
  });
});
