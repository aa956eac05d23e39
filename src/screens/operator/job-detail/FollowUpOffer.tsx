import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { Button, Divider, Text } from "../../../components/ui";

export function FollowUpOffer({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <Divider />
      <Text variant="small" color="secondary">
        {job.tailNumber} still needs work. A follow-up job starts with these
        details filled in.
      </Text>
      <Button
        label="Post follow-up job"
        icon="add"
        variant="secondary"
        onPress={() =>
          navigation.navigate("PostJob", { followUpJobId: job.id })
        }
      />
    </>
  );
}
