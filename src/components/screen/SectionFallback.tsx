import type { ReactElement } from "react";
import { getErrorMessage } from "../../api/errors";
import { useRefetchWhenOnline } from "../../hooks/useRefetchWhenOnline";
import { Banner, SkeletonGroup } from "../ui";
import type { QueryFallbackProps } from "./QueryFallback";

/** A compact `QueryFallback`, for one section of a screen whose other content has loaded. */
export function SectionFallback({
  sectionName,
  query,
  skeleton,
}: QueryFallbackProps & { sectionName: string }): ReactElement {
  const refetchWhenOnline = useRefetchWhenOnline();

  if (!query.error && !query.isPaused) {
    return <SkeletonGroup>{skeleton}</SkeletonGroup>;
  }

  return (
    <Banner
      tone={query.error ? "danger" : "emphasis"}
      icon={query.error ? "alert-circle" : "cloud-offline-outline"}
      title={`Could not load ${sectionName}`}
      action={{
        label: "Retry",
        onPress: () => refetchWhenOnline(query.refetch),
      }}
    >
      {query.error
        ? getErrorMessage(query.error)
        : "This loads as soon as you have a signal."}
    </Banner>
  );
}
