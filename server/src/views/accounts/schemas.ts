import { z } from "zod";
import { teamRoleSchema } from "../../domain/accounts/schemas.ts";

const memberSchema = z
  .object({
    userId: z.string(),
    displayName: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    teamRole: teamRoleSchema,
  })
  .meta({ id: "Member" });

export const invitationSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    teamRole: teamRoleSchema,
    expiresAt: z.date(),
  })
  .meta({ id: "Invitation" });

export const accountSchema = z
  .object({
    id: z.string(),
    companyName: z.string().nullable(),
    billingAddress: z.string().nullable(),
    members: z.array(memberSchema).describe("Longest-standing first"),
    invitations: z
      .array(invitationSchema)
      .describe("Those that can still be accepted. Empty except for a manager"),
  })
  .meta({ id: "Account" });

const receivedInvitationSchema = invitationSchema
  .extend({
    accountName: z.string(),
    invitedByName: z.string(),
    refusal: z
      .string()
      .nullable()
      .describe("Why the caller cannot join. Null if they can"),
  })
  .meta({ id: "ReceivedInvitation" });

export const receivedInvitationListSchema = z
  .object({ items: z.array(receivedInvitationSchema) })
  .meta({ id: "ReceivedInvitationList" });

export const accountChangedEventSchema = z.object({}).meta({
  id: "AccountChangedEvent",
  description:
    "The team or the company details changed, or the recipient was removed. Fetch /me and /account again",
});

export type ReceivedInvitationList = z.output<
  typeof receivedInvitationListSchema
>;
export type Member = z.output<typeof memberSchema>;
export type Invitation = z.output<typeof invitationSchema>;
export type Account = z.output<typeof accountSchema>;
