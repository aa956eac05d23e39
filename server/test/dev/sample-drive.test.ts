import { eq } from "drizzle-orm";
import { expect, it } from "vitest";
import { advanceSampleDrive } from "../../dev/sample-drive.ts";
import { TEST_ACCOUNTS } from "../../dev/seed/accounts.ts";
import { users } from "../../src/db/schema/users.ts";
import { DAY_MS, MINUTE_MS } from "../../src/utils/time.ts";
import { fetchJob } from "../factories/jobs.ts";
import { createJobWithLocationSharing } from "../factories/locations.ts";
import { createArrivalTime } from "../factories/quotes.ts";
import { putArrival } from "../factories/replacements.ts";
import { listNotifications } from "../factories/users.ts";
import { requestSignInCode, submitSignInCode } from "../support/sign-in.ts";
import { clock, context } from "../support/test-server.ts";

const { email } = TEST_ACCOUNTS.certifiedMechanic;
const DEVICE_ID = "0b0e7c52-6f5e-4c7b-9d55-3f1f0c9a7e11";

/** The sample mechanic's job, with her arrival promised in 20 minutes. */
async function createSampleDrive() {
  const { job, operator, mechanic } = await createJobWithLocationSharing();
  await context.db
    .update(users)
    .set({ email })
    .where(eq(users.id, mechanic.id));
  await putArrival(mechanic, job, createArrivalTime(20));

  return { job, operator };
}

it("sends a position whose drive time matches the promised arrival", async () => {
  const { job, operator } = await createSampleDrive();
  clock.advanceTime(5 * MINUTE_MS);

  await advanceSampleDrive(context);

  expect((await fetchJob(operator, job)).location.etaMinutes).toBe(15);
});

it("starts the drive again when the promised arrival has passed", async () => {
  const { job, operator } = await createSampleDrive();
  clock.advanceTime(3 * DAY_MS);

  await advanceSampleDrive(context);

  const { etaAt, location } = await fetchJob(operator, job);
  const remainingMs = Date.parse(etaAt) - clock.now().getTime();
  expect(Math.round(remainingMs / MINUTE_MS)).toBe(33);
  expect(location.etaMinutes).toBe(33);
});

it("does not notify the operator when the drive starts again", async () => {
  const { operator } = await createSampleDrive();
  const expectedRows = await listNotifications(operator, "arrival_changed");
  clock.advanceTime(DAY_MS);

  await advanceSampleDrive(context);

  expect(await listNotifications(operator, "arrival_changed")).toEqual(
    expectedRows,
  );
});

it("sends no position once a device has signed in as her", async () => {
  const { job, operator } = await createSampleDrive();
  const code = await requestSignInCode(email, { deviceId: DEVICE_ID });
  await submitSignInCode(email, code, { deviceId: DEVICE_ID });

  await advanceSampleDrive(context);

  expect((await fetchJob(operator, job)).location).toBeNull();
});
