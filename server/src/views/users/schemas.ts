import { z } from "zod";
import {
  teamPermissionSchema,
  teamRoleSchema,
} from "../../domain/accounts/schemas.ts";
import { userRoleSchema } from "../../domain/users/schemas.ts";

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string().nullable(),
    role: userRoleSchema.or(z.null()),
    displayName: z.string(),
    phone: z.string().nullable(),
    accountId: z.string().nullable().describe("Null except for an operator"),
    hasTeam: z.boolean().describe("True when the account has other members"),
    teamRole: teamRoleSchema.or(z.null()),
    permissions: z
      .array(teamPermissionSchema)
      .describe("What teamRole allows. Empty except for an operator"),
    firstJobPaid: z.boolean(),
    accountSuspendReason: z
      .string()
      .nullable()
      .describe("Null unless the operator account is suspended"),
    isPaymentDirect: z
      .boolean()
      .describe(
        "True on a server with no payment processor, which has no fee, discount, card or payout",
      ),
    notifyJobUpdates: z.boolean(),
    notifyMessages: z.boolean(),
    notifyMoney: z.boolean(),
    notifyByEmail: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: "User" });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: "Session" });

export type Session = z.output<typeof sessionSchema>;
