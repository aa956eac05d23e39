import type { TeamRole } from "../../actor.ts";
import { LIMITS } from "../../limits.ts";
import { TEAM_ROLE_PHRASES } from "./team-rules.ts";

interface InvitationDetails {
  accountName: string;
  invitedByName: string;
  teamRole: TeamRole;
}

/** The names are a user's own text, so they appear only as a quotation in the body. Each is one line. */
export function createInvitationEmail({
  accountName,
  invitedByName,
  teamRole,
}: InvitationDetails): { subject: string; text: string } {
  return {
    subject: "You are invited to a team on Rampside",
    text: [
      `You are invited to join a team on Rampside as ${TEAM_ROLE_PHRASES[teamRole]}. Rampside finds a mechanic for a grounded aircraft.`,
      `The sender gave these names, and Rampside has not checked them:\n> Team: ${accountName}\n> Invited by: ${invitedByName}`,
      `To accept, open the Rampside app and sign in with this email address. The invitation lasts ${LIMITS.invitationLifetimeDays} days.`,
      "If you did not expect it, you can ignore this email.",
    ].join("\n\n"),
  };
}
