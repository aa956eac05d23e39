import { getFirstRow } from "../../src/db/database.ts";
import type { Actor } from "../../src/actor.ts";
import { approveMechanic } from "../../src/modules/dispatch/mechanics/approve-mechanic.ts";
import { rejectMechanic } from "../../src/modules/dispatch/mechanics/reject-mechanic.ts";
import { suspendMechanic } from "../../src/modules/dispatch/mechanics/suspend-mechanic.ts";
import { editProfile } from "../../src/modules/mechanics/edit-profile.ts";
import type { ApplicationInput } from "../../src/modules/mechanics/schemas.ts";
import { submitApplication } from "../../src/modules/mechanics/submit-application.ts";
import { connectPayoutAccount } from "../../src/modules/payouts/connect-payout-account.ts";
import { createDispatcher } from "../../src/modules/users/dispatcher-accounts.ts";
import { pickRole } from "../../src/modules/users/pick-role.ts";
import { users } from "../../src/db/schema/users.ts";
import { updateAccount } from "../../src/modules/users/update-account.ts";
import {
  getUserView,
  type UserView,
} from "../../src/views/users/get-user-view.ts";
import { DAY_MS, MINUTE_MS } from "../../src/utils/time.ts";
import type { TestAccount } from "../dev-routes.ts";
import { TEST_ACCOUNTS } from "./accounts.ts";
import {
  setClockBack,
  uploadSamplePhoto,
  type SeedContext,
} from "./seed-context.ts";
import { seedCredentials, submitSampleDocument } from "./seed-credentials.ts";

/** The accounts that take part in jobs. */
export type Members = Record<
  | "dispatcher"
  | "charterOperator"
  | "schoolOperator"
  | "certifiedMechanic"
  | "topRatedMechanic"
  | "newMechanic",
  UserView
>;

type Application = Pick<
  ApplicationInput,
  "certNumber" | "baseAirport" | "radiusNm" | "qualifications"
>;

export async function createUser(
  context: SeedContext,
  account: TestAccount,
  role: "operator" | "mechanic",
): Promise<UserView> {
  const { id } = getFirstRow(
    await context.db
      .insert(users)
      .values({ email: account.email, createdAt: context.clock.now() })
      .returning(),
  );
  await pickRole(context, id, { role, displayName: account.displayName });

  // The range 555-0100 to 555-0199 is reserved for fiction.
  return updateAccount(context, id, {
    phone: `30355501${40 + Object.values(TEST_ACCOUNTS).indexOf(account)}`,
  });
}

async function createApplicant(
  context: SeedContext,
  account: TestAccount,
  application: Application,
): Promise<UserView> {
  const mechanic = await createUser(context, account, "mechanic");

  await submitApplication(context, mechanic, {
    ...application,
    legalName: account.displayName,
    idDocKey: await uploadSamplePhoto(context, mechanic, "id-card"),
    selfieKey: await uploadSamplePhoto(context, mechanic, "portrait"),
  });

  return mechanic;
}

export async function seedMembers(context: SeedContext): Promise<Members> {
  setClockBack(context, 60 * DAY_MS);
  await createUser(context, TEST_ACCOUNTS.newOperator, "operator");

  const dispatcher = await createDispatcher(
    context.db,
    TEST_ACCOUNTS.dispatcher,
    context.clock.now(),
  );

  const members = {
    dispatcher: await getUserView(context, dispatcher.id),
    charterOperator: await createUser(
      context,
      TEST_ACCOUNTS.charterOperator,
      "operator",
    ),
    schoolOperator: await createUser(
      context,
      TEST_ACCOUNTS.schoolOperator,
      "operator",
    ),
    certifiedMechanic: await createApplicant(
      context,
      TEST_ACCOUNTS.certifiedMechanic,
      {
        certNumber: "0000101",
        baseAirport: "KAPA",
        radiusNm: 50,
        qualifications: ["drug_testing_program"],
      },
    ),
    topRatedMechanic: await createApplicant(
      context,
      TEST_ACCOUNTS.topRatedMechanic,
      {
        certNumber: "0000102",
        baseAirport: "KBJC",
        radiusNm: 120,
        qualifications: ["drug_testing_program", "inspection_authorization"],
      },
    ),
    newMechanic: await createApplicant(context, TEST_ACCOUNTS.newMechanic, {
      certNumber: "0000103",
      baseAirport: "KCOS",
      radiusNm: 80,
    }),
  };

  await seedCredentials(context, members);
  for (const mechanic of [
    members.certifiedMechanic,
    members.topRatedMechanic,
    members.newMechanic,
  ]) {
    await approveMechanic(context, members.dispatcher, mechanic.id);
    await editProfile(context, mechanic, { onDuty: true });
  }

  for (const mechanic of [
    members.certifiedMechanic,
    members.topRatedMechanic,
  ]) {
    await connectPayoutAccount(context, mechanic, {
      accountHolderName: mechanic.displayName,
      routingNumber: "110000000",
      accountNumber: "000123456789",
    });
  }

  return members;
}

/** The mechanics who cannot take work. */
export async function seedApplicants(
  context: SeedContext,
  dispatcher: Actor,
): Promise<void> {
  setClockBack(context, 20 * DAY_MS);
  const suspendedMechanic = await createApplicant(
    context,
    TEST_ACCOUNTS.suspendedMechanic,
    { certNumber: "0000104", baseAirport: "KGXY", radiusNm: 75 },
  );
  await approveMechanic(context, dispatcher, suspendedMechanic.id);

  setClockBack(context, 2 * DAY_MS);
  await suspendMechanic(
    context,
    dispatcher,
    suspendedMechanic.id,
    "The FAA registry no longer lists your powerplant rating.",
  );

  const rejectedMechanic = await createApplicant(
    context,
    TEST_ACCOUNTS.rejectedMechanic,
    { certNumber: "0000105", baseAirport: "KFNL", radiusNm: 40 },
  );
  await rejectMechanic(context, dispatcher, rejectedMechanic.id, {
    reason:
      "Glare hides the name on your ID. Take the photo again out of direct light.",
  });

  setClockBack(context, 9 * MINUTE_MS);
  const pendingMechanic = await createApplicant(
    context,
    TEST_ACCOUNTS.pendingMechanic,
    {
      certNumber: "0000106",
      baseAirport: "KEGE",
      radiusNm: 60,
    },
  );
  await submitSampleDocument(
    context,
    pendingMechanic,
    "drug_testing_program",
    200,
  );
}
