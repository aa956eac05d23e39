import type { Job, JobAction, Member } from "../../api/generated";
import { formatCount } from "../../utils/text";
import { formatAirportTime } from "../../utils/time";

export interface ManagerWait {
  title: string;
  /** Takes the name of the manager whom the user can call. */
  describe: (managerName: string) => string;
}

export function isActionRestricted(job: Job, action: JobAction): boolean {
  return job.team?.restrictedActions.includes(action) ?? false;
}

function formatTimeSuffix(job: Job, toldAt: string | null | undefined): string {
  return toldAt ? ` at ${formatAirportTime(toldAt, job.airport.timeZone)}` : "";
}

/** What the job needs that the user's team role does not allow. `toldAt` is the time of the latest quote or change request. */
export function findManagerWait(job: Job, toldAt?: string): ManagerWait | null {
  const title = "Waiting for a manager";

  if (isActionRestricted(job, "hire") && job.quoteCount) {
    const quotes = formatCount(job.quoteCount, "quote");
    return {
      title,
      describe: (name) =>
        `${name} was told about ${quotes}${formatTimeSuffix(job, toldAt)}`,
    };
  }
  if (isActionRestricted(job, "decide_change")) {
    return {
      title,
      describe: (name) =>
        `${name} was told about the change request${formatTimeSuffix(job, toldAt)}`,
    };
  }
  if (isActionRestricted(job, "replace_mechanic")) {
    return {
      title,
      describe: (name) => `${name} was told, and can find another mechanic`,
    };
  }
  if (isActionRestricted(job, "charge_card") && !job.automaticCharge) {
    return {
      title: "Waiting for payment",
      describe: (name) =>
        `${name} was told about the bill${formatTimeSuffix(job, job.doneAt)}`,
    };
  }
  if (isActionRestricted(job, "raise_budget") && job.declineCounts.length > 0) {
    return {
      title: "A manager sets the budget",
      describe: (name) => `${name} can raise it`,
    };
  }

  return null;
}

/** Every manager is told. The screen names the longest-standing one who can be called. */
export function findContactManager(members: Member[]): Member | undefined {
  const managers = members.filter(({ teamRole }) => teamRole === "manager");
  return managers.find(({ phone }) => phone !== null) ?? managers[0];
}
