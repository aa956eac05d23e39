import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job, JobAction } from "../../../api/generated";
import { ReportIncidentSheet } from "../../../components/incident/ReportIncidentSheet";
import { IconButton, MenuSheet, type MenuItem } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { CancelJobSheet } from "./CancelJobSheet";

export function JobMenu({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const menuSheet = useSheet();
  const reportSheet = useSheet();
  const cancelSheet = useSheet();

  const items: (MenuItem & { action: JobAction })[] = [
    {
      action: "view_summary",
      icon: "document-text-outline",
      title: "Job Summary",
      subtitle: "View it or share it as a PDF",
      onSelect: () => navigation.navigate("JobSummary", { jobId: job.id }),
    },
    {
      action: "repost",
      icon: "refresh",
      title: "Repost",
      subtitle: "Start a new job with these details",
      onSelect: () => navigation.navigate("PostJob", { repostJobId: job.id }),
    },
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
      subtitle: "Possible until a mechanic is on the way",
      onSelect: cancelSheet.openSheet,
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Job options"
        onPress={menuSheet.openSheet}
      />
      <MenuSheet
        title="Job options"
        items={items.filter(({ action }) =>
          job.allowedActions.includes(action),
        )}
        {...menuSheet.sheetProps}
      />
      <ReportIncidentSheet jobId={job.id} {...reportSheet.sheetProps} />
      <CancelJobSheet job={job} {...cancelSheet.sheetProps} />
    </>
  );
}
