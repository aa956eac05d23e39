import type { ReactElement } from "react";
import { PinnedNoticeContext } from "../components/screen/pinned-notice";
import { JobNotice } from "./JobNotice";
import { getRouteJobId, type OpenRoute } from "./notification-routes";
import { isJobScreen } from "./notification-visibility";
import { useJobNotice } from "./useJobNotice";

function JobScreenLayout({
  jobId,
  children,
}: {
  jobId: string;
  children: ReactElement;
}): ReactElement {
  const { notice, dismissNotice } = useJobNotice(jobId);

  return (
    <PinnedNoticeContext
      value={notice && <JobNotice notice={notice} onDismiss={dismissNotice} />}
    >
      {children}
    </PinnedNoticeContext>
  );
}

/** The stack's `screenLayout`, so that a job's notifications are handled however it was opened. */
export function renderScreenLayout({
  route,
  children,
}: {
  route: OpenRoute;
  children: ReactElement;
}): ReactElement {
  const jobId = getRouteJobId(route);

  return jobId !== undefined && isJobScreen(route.name) ? (
    <JobScreenLayout jobId={jobId}>{children}</JobScreenLayout>
  ) : (
    children
  );
}
