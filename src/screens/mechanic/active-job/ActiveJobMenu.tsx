import type { ReactElement } from "react";
import type { Job, JobAction } from "../../../api/generated";
import { useCancelJob } from "../../../api/jobs";
import { ReasonSheet } from "../../../components/form/ReasonSheet";
import { ReportIncidentSheet } from "../../../components/incident/ReportIncidentSheet";
import { formatJobTitle } from "../../../components/job/job-labels";
import { IconButton, MenuSheet, type MenuItem } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";

export function ActiveJobMenu({ job }: { job: Job }): ReactElement {
  const cancelJob = useCancelJob(job.id);
  const menuSheet = useSheet();
  const reportSheet = useSheet();
  const cancelSheet = useSheet();

  const items: (MenuItem & { action: JobAction })[] = [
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
      subtitle: "Possible until you are on the way",
      onSelect: cancelSheet.openSheet,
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
      <ReasonSheet
        {...cancelSheet.sheetProps}
        title="Cancel this job?"
        message="The operator is told at once, with your reason, so that they can find another mechanic."
        placeholder="Why you cannot take it"
        confirmLabel="Cancel job"
        dismissLabel="Keep job"
        isDestructive
        onSubmit={(reason) => cancelJob.mutateAsync({ reason })}
      />
    </>
  );
}
