import type { ReactElement } from "react";
import type { DispatchJob } from "../../../api/generated";
import { formatJobTitle } from "../../../components/job/job-labels";
import { HeaderMenu } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";

interface PostedJobMenuProps {
  job: DispatchJob;
  onCloseSelect: () => void;
}

export function PostedJobMenu({
  job,
  onCloseSelect,
}: PostedJobMenuProps): ReactElement {
  const menuSheet = useSheet();

  return (
    <HeaderMenu
      sheet={menuSheet}
      title={formatJobTitle(job)}
      items={[
        {
          icon: "close-circle-outline",
          tone: "danger",
          title: "Close job",
          subtitle: "The operator sees your reason",
          onSelect: onCloseSelect,
        },
      ]}
    />
  );
}
