import type { JobStatus } from "../../db/schema/jobs.ts";
import type { DispatchMechanic } from "../../views/dispatch/mechanics/schemas.ts";

type SuspensionEffect =
  DispatchMechanic["affectedJobs"][number]["suspensionEffect"];

export const SUSPENSION_EFFECTS: Partial<Record<JobStatus, SuspensionEffect>> =
  {
    matched: "cancelled",
    en_route: "sent_to_board",
    working: "sent_to_board",
    done: "stays_payable",
  };
