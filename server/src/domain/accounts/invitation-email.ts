import type { TeamRole } from "../../actor.ts";
import { LIMITS } from "../../limits.ts";
import { quoteUserText, type EmailContent } from "../../mail/email-content.ts";
import { createAppPath } from "../links/app-links.ts";
import { TEAM_ROLE_PHRASES } from "./team-rules.ts";

interface InvitationDetails {
  accountName: string;
  invitedByName: string;
  teamRole: TeamRole;
}

/** The names are a user's own text, so they appear only as a quotation in the body. */
export function createInvitationEmail({
  accountName,
  invitedByName,
  teamRole,
}: InvitationDetails): EmailContent {
  return {
    subject: "You are invited to a team on Rampside",
    heading: `You are invited to join a team as ${TEAM_ROLE_PHRASES[teamRole]}`,
    blocks: [
      { paragraph: "Rampside finds a mechanic for a grounded aircraft." },
      quoteUserText(
        "The sender gave these names, and Rampside has not checked them:",
        [`Team: ${accountName}`, `Invited by: ${invitedByName}`],
      ),
      {
        paragraph: `Sign in with this email address. The invitation lasts ${LIMITS.invitationLifetimeDays} days.`,
      },
    ],
    action: {
      phrase: "see the invitation",
      appPath: createAppPath("invitations"),
    },
    footer: "If you did not expect it, you can ignore this email.",
  };
}
