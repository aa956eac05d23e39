import type { ReactElement } from "react";
import type { Job, JobAction, UserRole } from "../../api/generated";
import { useSheet } from "../../hooks/useSheet";
import { useCurrentUser } from "../../session/current-user";
import type { BlockTarget } from "../blocks/BlockSheet";
import { useBlockMenuItem } from "../blocks/useBlockMenuItem";
import { ReportIncidentSheet } from "./ReportIncidentSheet";
import { HeaderMenu, type MenuItem } from "../ui";
import { formatJobTitle } from "./job-labels";

interface JobMenuItem extends MenuItem {
  /** The item is listed only when this is in the job's `allowedActions`. */
  action: JobAction;
}

interface JobMenuProps {
  job: Job;
  /** Listed above "Report a problem" and "Cancel job". */
  extraItems?: JobMenuItem[];
  cancelSubtitle: string;
  onCancelSelect: () => void;
}

function getOtherParty(job: Job, role: UserRole | null): BlockTarget | null {
  if (role === "mechanic") {
    return { id: job.operatorId, name: job.operatorName };
  }

  // A mechanic who has deleted their account has no profile.
  return job.mechanic?.profile
    ? { id: job.mechanic.id, name: job.mechanic.displayName }
    : null;
}

/** The header menu of a job's operator and mechanic. */
export function JobMenu({
  job,
  extraItems = [],
  cancelSubtitle,
  onCancelSelect,
}: JobMenuProps): ReactElement {
  const menuSheet = useSheet();
  const reportSheet = useSheet();
  const { role } = useCurrentUser();
  const { blockItems, blockSheet } = useBlockMenuItem(
    getOtherParty(job, role),
    menuSheet.sheetProps.isOpen,
  );

  const items: JobMenuItem[] = [
    ...extraItems,
    {
      action: "report_incident",
      icon: "flag-outline",
      title: "Report a problem",
      subtitle: "Get help from our dispatch team",
      onSelect: reportSheet.openSheet,
    },
    {
      action: "cancel",
      icon: "close-circle-outline",
      tone: "danger",
      title: "Cancel job",
      subtitle: cancelSubtitle,
      onSelect: onCancelSelect,
    },
  ];

  return (
    <>
      <HeaderMenu
        sheet={menuSheet}
        title={formatJobTitle(job)}
        items={[
          ...items.filter(({ action }) => job.allowedActions.includes(action)),
          ...blockItems,
        ]}
      />
      <ReportIncidentSheet {...reportSheet.sheetProps} jobId={job.id} />
      {blockSheet}
    </>
  );
}
