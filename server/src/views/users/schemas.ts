import { z } from "zod";
import { userRoleSchema } from "../../domain/users/schemas.ts";

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string().nullable(),
    role: userRoleSchema.or(z.null()),
    displayName: z.string(),
    phone: z.string().nullable(),
    firstJobPaid: z.boolean(),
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
