import type { Actor, TeamRole } from "../../src/actor.ts";
import { getFirstRow } from "../../src/db/database.ts";
import { users } from "../../src/db/schema/users.ts";
import { acceptInvitation } from "../../src/modules/accounts/accept-invitation.ts";
import { inviteMember } from "../../src/modules/accounts/invite-member.ts";
import { updateCompany } from "../../src/modules/accounts/update-company.ts";
import { hireQuote } from "../../src/modules/quotes/hire-quote.ts";
import { pickRole } from "../../src/modules/users/pick-role.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/utils/time.ts";
import { getUserView } from "../../src/views/users/get-user-view.ts";
import type { TestAccount } from "../dev-routes.ts";
import { TEST_ACCOUNTS } from "./accounts.ts";
import { advanceToDone, offerSampleQuote, postSampleJob } from "./job-steps.ts";
import type { Members } from "./seed-accounts.ts";
import { setClockBack, type SeedContext } from "./seed-context.ts";

const QUOTE = {
  arrivalMinutes: 75,
  hours: 2,
  rateCents: 125_00,
  calloutCents: 150_00,
  partsLines: [],
};

/** A user who has signed in and has no role yet. */
async function createNewUser(
  context: SeedContext,
  { email }: TestAccount,
  phone: string,
): Promise<Actor> {
  const rows = await context.db
    .insert(users)
    .values({ email, phone, createdAt: context.clock.now() })
    .returning();
  return getUserView(context, getFirstRow(rows).id);
}

async function createFounder(context: SeedContext): Promise<Actor> {
  const { teamManager } = TEST_ACCOUNTS;
  const { id } = await createNewUser(context, teamManager, "3035550160");
  const manager = await pickRole(context, id, {
    role: "operator",
    displayName: teamManager.displayName,
  });

  await updateCompany(context, manager, {
    companyName: "Longs Peak Air",
    billingAddress: "100 Hangar Row\nBroomfield, CO 80021",
  });
  return manager;
}

async function addMember(
  context: SeedContext,
  manager: Actor,
  member: { account: TestAccount; teamRole: TeamRole; phone: string },
): Promise<Actor> {
  const { account, teamRole, phone } = member;
  context.clock.advanceTime(HOUR_MS);
  const invitation = await inviteMember(context, manager, {
    email: account.email,
    teamRole,
  });

  const user = await createNewUser(context, account, phone);
  return acceptInvitation(context, user, invitation.id, account);
}

/** A team with an open invitation, a bill to pay and a quote that waits for its manager. */
export async function seedTeam(
  context: SeedContext,
  { topRatedMechanic }: Members,
): Promise<void> {
  setClockBack(context, 2 * DAY_MS);
  const manager = await createFounder(context);
  const crew = await addMember(context, manager, {
    account: TEST_ACCOUNTS.teamCrew,
    teamRole: "crew",
    phone: "3035550161",
  });
  await addMember(context, manager, {
    account: TEST_ACCOUNTS.teamBilling,
    teamRole: "billing",
    phone: "3035550162",
  });
  await createNewUser(context, TEST_ACCOUNTS.teamInvitee, "3035550163");
  await inviteMember(context, manager, {
    email: TEST_ACCOUNTS.teamInvitee.email,
    teamRole: "crew",
  });

  setClockBack(context, 6 * HOUR_MS);
  const doneJobId = await postSampleJob(context, crew, {
    tailNumber: "N614LP",
    aircraftType: "Pilatus PC-12",
    airportIcao: "KBJC",
    urgency: "today",
    problem: "The left landing light is out, and its breaker holds.",
  });
  await hireQuote(
    context,
    manager,
    await offerSampleQuote(context, topRatedMechanic, doneJobId, QUOTE),
  );
  await advanceToDone(
    context,
    topRatedMechanic,
    doneJobId,
    "Replaced a corroded connector at the left landing light. Operational check satisfactory.",
  );

  setClockBack(context, 8 * MINUTE_MS);
  const postedJobId = await postSampleJob(context, crew, {
    tailNumber: "N615LP",
    aircraftType: "King Air B200",
    airportIcao: "KLIC",
    problem: "The right generator drops offline above 70% N1.",
  });
  await offerSampleQuote(context, topRatedMechanic, postedJobId, {
    ...QUOTE,
    note: "Is it the 250 A or the 300 A unit?",
  });
}
