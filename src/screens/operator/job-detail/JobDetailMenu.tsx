import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { JobMenu } from "../../../components/job/JobMenu";
import { useSheet } from "../../../hooks/useSheet";
import { CancelJobSheet } from "./CancelJobSheet";

export function JobDetailMenu({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const cancelSheet = useSheet();

  return (
    <>
      <JobMenu
        job={job}
        extraItems={[
          {
            action: "view_summary",
            icon: "document-text-outline",
            title: "Job Summary",
            subtitle: "View it or share it as a PDF",
            onSelect: () =>
              navigation.navigate("JobSummary", { jobId: job.id }),
          },
          {
            action: "repost",
            icon: "refresh",
            title: "Repost",
            subtitle: "Start a new job with these details",
            onSelect: () =>
              navigation.navigate("PostJob", { repostJobId: job.id }),
          },
        ]}
        cancelSubtitle="Possible until a mechanic is on the way"
        onCancelSelect={cancelSheet.openSheet}
      />
      <CancelJobSheet job={job} {...cancelSheet.sheetProps} />
    </>
  );
}
