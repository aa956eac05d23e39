import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { TextButton } from "../../../components/ui";
import { AssignedJobCard } from "../common/AssignedJobCard";
import { sortAssignedJobs } from "../common/sort-assigned-jobs";

/** More would push the nearby jobs out of view. */
const MAX_DISPLAYED_JOB_COUNT = 2;

export function ActiveJobsSection({ jobs }: { jobs: Job[] }): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      {sortAssignedJobs(jobs)
        .slice(0, MAX_DISPLAYED_JOB_COUNT)
        .map((job, index) => (
          <AssignedJobCard key={job.id} job={job} isHighlighted={index === 0} />
        ))}
      {jobs.length > MAX_DISPLAYED_JOB_COUNT && (
        <TextButton
          label="See all active jobs"
          onPress={() => navigation.navigate("Drawer", { screen: "MyJobs" })}
        />
      )}
    </>
  );
}
