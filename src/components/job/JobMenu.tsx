import type { ReactElement } from "react";
import type { Job, JobAction } from "../../api/generated";
import { useSheet } from "../../hooks/useSheet";
import { ReportIncidentSheet } from "./ReportIncidentSheet";
import { IconButton, MenuSheet, type MenuItem } from "../ui";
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

/** The header menu of a job's operator and mechanic. */
export function JobMenu({
  job,
  extraItems = [],
  cancelSubtitle,
  onCancelSelect,
}: JobMenuProps): ReactElement {
  const menuSheet = useSheet();
  const reportSheet = useSheet();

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
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={menuSheet.openSheet}
      />
      <MenuSheet
        {...menuSheet.sheetProps}
        title={formatJobTitle(job)}
        items={items.filter(({ action }) =>
          job.allowedActions.includes(action),
        )}
      />
      <ReportIncidentSheet {...reportSheet.sheetProps} jobId={job.id} />
    </>
  );
}
