import { z } from "zod";
import { teamRoleSchema } from "../../domain/accounts/schemas.ts";
import { emailSchema } from "../../http/contact-schemas.ts";
import {
  allowBlank,
  createTextSchema,
  nameSchema,
} from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";

export const updateCompanySchema = z
  .object({
    companyName: allowBlank(nameSchema),
    billingAddress: allowBlank(createTextSchema(LIMITS.billingAddressLength)),
  })
  .partial()
  .meta({
    id: "UpdateCompanyRequest",
    description: "Null or blank text removes a value",
  });

export const changeTeamRoleSchema = z
  .object({ teamRole: teamRoleSchema })
  .meta({ id: "ChangeTeamRoleRequest" });

export const inviteMemberSchema = z
  .object({ email: emailSchema, teamRole: teamRoleSchema })
  .meta({ id: "InviteMemberRequest" });

export const acceptInvitationSchema = z
  .object({
    displayName: nameSchema
      .optional()
      .describe("Required from a user who has no name yet"),
  })
  .meta({ id: "AcceptInvitationRequest" });

export type UpdateCompanyInput = z.output<typeof updateCompanySchema>;
export type InviteMemberInput = z.output<typeof inviteMemberSchema>;
export type AcceptInvitationInput = z.output<typeof acceptInvitationSchema>;
