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

export type Member = z.output<typeof memberSchema>;
export type Invitation = z.output<typeof invitationSchema>;
export type Account = z.output<typeof accountSchema>;
