import type { Conversation } from "../../api/generated";
import { JOB_STATUS_APPEARANCE } from "../job/job-labels";

export const JOB_TAKEN_LABEL = "Went to another mechanic";

export function describeConversationStatus({
  isJobTaken,
  jobStatus,
}: Conversation): string {
  return isJobTaken ? JOB_TAKEN_LABEL : JOB_STATUS_APPEARANCE[jobStatus].label;
}
