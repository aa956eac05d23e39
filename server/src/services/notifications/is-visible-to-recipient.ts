import { inArray, isNull, or } from "drizzle-orm";
import { notifications } from "../../db/schema/notifications.ts";
import { TYPES_VISIBLE_WITHOUT_JOB_ACCESS } from "../../domain/notifications/notification-types.ts";
import { hasJobAccess } from "../mechanic-access/has-job-access.ts";

/** A condition on `notifications`. A mechanic who loses job access also loses the stored ones that need it. */
export const isVisibleToRecipient = or(
  isNull(notifications.jobId),
  inArray(notifications.type, TYPES_VISIBLE_WITHOUT_JOB_ACCESS),
  hasJobAccess(notifications.userId),
);
