import { randomUUID } from "expo-crypto";
import type { Job } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import type {
  PostJobDraft,
  PostJobValues,
} from "../../../store/post-job-draft";
import { formatCentsForInput } from "../../../utils/money";
import { formatPhoneNumber } from "../../../utils/text";

/** What a new draft starts with, in place of the defaults. */
export interface DraftTemplate extends Partial<PostJobValues> {
  photoKeys?: string[];
}

export function createDraft({
  photoKeys = [],
  ...values
}: DraftTemplate = {}): PostJobDraft {
  return {
    clientId: randomUUID(),
    stepIndex: 0,
    photos: photoKeys.map((photoKey) => ({ photoKey })),
    values: {
      tailNumber: "",
      aircraftType: "",
      airport: null,
      problem: "",
      urgency: "aog_now",
      dueAt: null,
      mode: "budget",
      budget: "",
      accessNote: "",
      contactPhone: "",
      requiredQualifications: [],
      ...values,
    },
  };
}

export function createRepostTemplate(job: Job): DraftTemplate {
  return {
    tailNumber: job.tailNumber,
    aircraftType: job.aircraftType ?? "",
    airport: job.airport,
    problem: job.problem,
    photoKeys: job.photoKeys,
    urgency: job.urgency,
    dueAt:
      job.dueAt !== null && Date.parse(job.dueAt) > Date.now()
        ? job.dueAt
        : null,
    mode: job.mode,
    budget:
      job.budgetCents === null ? "" : formatCentsForInput(job.budgetCents),
    accessNote: job.accessNote ?? "",
    // In a team, the number can be another member's.
    contactPhone: job.team ? "" : formatPhoneNumber(job.contactPhone ?? ""),
    requiredQualifications: job.requiredQualifications,
  };
}

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join("")}…`
    : text;
}

/** The remaining work has no known price, so the follow-up asks for quotes. */
export function createFollowUpTemplate(job: Job): DraftTemplate {
  const findings =
    job.workSummary === null ? "" : `Last visit: ${job.workSummary}\n\n`;

  return {
    ...createRepostTemplate(job),
    problem: truncateText(
      `Follow-up. ${findings}Original problem: ${job.problem}`,
      LIMITS.problemLength.max,
    ),
    mode: "open",
    budget: "",
  };
}
