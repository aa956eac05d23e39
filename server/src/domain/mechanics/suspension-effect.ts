import type { JobStatus } from "../../db/schema/jobs.ts";

export const SUSPENSION_EFFECT_NAMES = [
  "cancelled",
  "sent_to_board",
  "stays_payable",
] as const;

type SuspensionEffect = (typeof SUSPENSION_EFFECT_NAMES)[number];

export const SUSPENSION_EFFECTS: Partial<Record<JobStatus, SuspensionEffect>> =
  {
    matched: "cancelled",
    en_route: "cancelled",
    working: "sent_to_board",
    done: "stays_payable",
  };
