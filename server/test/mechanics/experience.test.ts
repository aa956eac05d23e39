import { describe, expect, it } from "vitest";
import { findMatchingAircraftType } from "../../src/domain/mechanics/aircraft-type-match.ts";
import { calculateOnTimeRecord } from "../../src/domain/mechanics/on-time-record.ts";
import { patchProfile } from "../factories/applications.ts";
import { createWorkingJob } from "../factories/jobs.ts";
import { createQuotedJob, listQuotes } from "../factories/quotes.ts";
import { createApprovedMechanic } from "../factories/users.ts";

it("shows a mechanic's experience on their public profile", async () => {
  const mechanic = await createApprovedMechanic();
  const experience = {
    certificatedYear: 2009,
    description: "Twelve years on a charter floor.",
    aircraftTypes: ["King Air", "PC-12"],
    engineTypes: ["PT6A"],
  };
  await patchProfile(mechanic, experience);

  const response = await mechanic.client.get(`/mechanics/${mechanic.id}`);

  expect(response.body.experience).toEqual(experience);
});

it.each([1900, 2150])(
  "refuses %i as the year certificated",
  async (certificatedYear) => {
    const response = await patchProfile(await createApprovedMechanic(), {
      certificatedYear,
    });

    expect(response.body.errors).toMatchObject([{ field: "certificatedYear" }]);
  },
);

describe("a listed aircraft type", () => {
  it("marks the mechanic's quote", async () => {
    const mechanic = await createApprovedMechanic({
      aircraftTypes: ["PC-12", "King Air"],
    });

    const { operator, job } = await createQuotedJob({
      mechanic,
      aircraftType: "Beech King Air B200",
    });

    expect(await listQuotes(operator, job)).toMatchObject([
      { matchedAircraftType: "King Air" },
    ]);
  });

  it.each([
    ["kingair", "Beech King Air B200"],
    ["Beechcraft King Air", "KingAir 350i"],
    ["King Air 200", "Beech King Air B200"],
    ["King Air B200", "king air"],
    ["PC-12", "Pilatus PC12NG"],
    ["Citation CJ", "Cessna Citation CJ3+"],
    ["Cessna 172", "C172S"],
    ["Cessna 172", "Cessna 172 Skyhawk"],
    ["Cirrus", "Cirrus SR22T"],
    ["Lear 45", "Learjet 45XR"],
  ])("%s matches %s", (listedType, jobType) => {
    expect(findMatchingAircraftType([listedType], jobType)).toBe(listedType);
  });

  it.each([
    ["King Air 350", "King Air B200"],
    ["PC-12", "PC-24"],
    ["Cessna 172", "Cessna 182"],
    ["Cessna 172", "Cessna"],
    ["Cessna 350", "King Air 350"],
    ["Bell 206", "Cessna 206"],
    ["Citation CJ3", "Citation CJ4"],
    ["King Air", "Air Tractor 502"],
    ["King Air", null],
  ])("%s does not match %s", (listedType, jobType) => {
    expect(findMatchingAircraftType([listedType], jobType)).toBeNull();
  });
});

describe("the on-time record", () => {
  it("counts an arrival on the public profile", async () => {
    const { operator, mechanic } = await createWorkingJob();

    const response = await operator.client.get(`/mechanics/${mechanic.id}`);

    expect(response.body.onTimeRecord).toEqual({
      onTimeCount: 1,
      promisedCount: 1,
    });
  });

  const firstEtaAt = new Date("2027-01-10T10:50:00Z");
  it.each([
    [
      "an arrival in the promised minute",
      { workingAt: new Date("2027-01-10T10:50:59Z") },
      1,
      1,
    ],
    ["a later arrival", { workingAt: new Date("2027-01-10T10:51:00Z") }, 0, 1],
    [
      "a cancellation while overdue",
      { cancelledAt: new Date("2027-01-10T12:00:00Z") },
      0,
      1,
    ],
    [
      "an earlier cancellation",
      { cancelledAt: new Date("2027-01-10T10:00:00Z") },
      0,
      0,
    ],
    [
      "a job with no promise",
      { firstEtaAt: null, workingAt: firstEtaAt },
      0,
      0,
    ],
  ])("scores %s", (_name, times, onTimeCount, promisedCount) => {
    const job = { firstEtaAt, workingAt: null, cancelledAt: null, ...times };

    expect(calculateOnTimeRecord([job])).toEqual({
      onTimeCount,
      promisedCount,
    });
  });
});
