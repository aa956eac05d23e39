import { z } from "zod";
import { pageQuerySchema } from "../../db/pagination.ts";
import { idSchema } from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";
import { PUSH_PLATFORMS } from "../../vendors/push-sender.ts";

export const notificationListQuerySchema = pageQuerySchema.extend({
  jobId: idSchema.optional().describe("Lists only this job's notifications"),
  status: z.enum(["all", "unread"]).default("all"),
});

export const markInboxReadSchema = z
  .object({
    notificationIds: z
      .array(idSchema)
      .max(LIMITS.maxPageSize)
      .optional()
      .describe("Marks only these. The default is the whole inbox"),
  })
  .meta({ id: "MarkInboxReadRequest" });

export const pushTokenSchema = z
  .object({
    token: z
      .string()
      .regex(
        /^[\x21-\x7e]{1,1024}$/,
        "Use 1 to 1,024 printable ASCII characters",
      )
      .nullable()
      .describe(
        "Send null when the permission is revoked, so that urgent notifications are emailed",
      ),
    platform: z
      .enum(PUSH_PLATFORMS)
      .optional()
      .describe("Without it, the platform is inferred from the token's format"),
  })
  .meta({ id: "PushTokenRequest" });

export type PushTokenRequest = z.output<typeof pushTokenSchema>;
