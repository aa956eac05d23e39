import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import type { Job } from "../../api/generated";
import type { StackParamList } from "../../navigation/routes";
import { ListRow, RowGroup } from "../ui";

type StackNavigation = NativeStackNavigationProp<StackParamList>;

/** Renders nothing unless the job has a replacement. */
export function NextJobLink({
  job: { nextJobId },
}: {
  job: Job;
}): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  if (!nextJobId) {
    return null;
  }

  return (
    <RowGroup>
      <ListRow
        icon="search-outline"
        tone="accent"
        title="Replacement job"
        subtitle="This job was posted again for another mechanic"
        onPress={() => navigation.navigate("Job", { jobId: nextJobId })}
      />
    </RowGroup>
  );
}

/** Renders nothing unless the job is a replacement. */
export function PreviousJobLink({
  job: { previousJobId, formerMechanic },
}: {
  job: Job;
}): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  if (!previousJobId || !formerMechanic) {
    return null;
  }

  return (
    <RowGroup>
      <ListRow
        icon="time-outline"
        tone="secondary"
        title="Earlier mechanic"
        subtitle={formerMechanic.displayName}
        onPress={() =>
          navigation.push("Job", {
            jobId: previousJobId,
            showsSupersededJob: true,
          })
        }
      />
    </RowGroup>
  );
}
