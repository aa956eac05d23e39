import { z } from "zod";
import { allowBlank, nameSchema } from "../../http/field-schemas.ts";
import { phoneSchema } from "../../http/contact-schemas.ts";

export const pickRoleSchema = z
  .object({
    role: z.enum(["operator", "mechanic"], "Pick operator or mechanic"),
    displayName: nameSchema,
  })
  .meta({ id: "PickRoleRequest" });

export const updateAccountSchema = z
  .object({
    displayName: nameSchema,
    phone: allowBlank(phoneSchema).describe(
      "Null or blank text removes the number",
    ),
    notifyJobUpdates: z.boolean(),
    notifyMessages: z.boolean(),
    notifyMoney: z.boolean(),
    notifyByEmail: z.boolean(),
  })
  .partial()
  .meta({ id: "UpdateAccountRequest" });

export type UpdateAccountInput = z.output<typeof updateAccountSchema>;
export type PickRoleInput = z.output<typeof pickRoleSchema>;
