import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { DeletionBlocker } from "../../../../api/generated";
import { JOB_STATUS_APPEARANCE } from "../../../../components/job/job-labels";
import {
  Button,
  Card,
  CardInset,
  ListRow,
  Text,
  type ListRowContent,
} from "../../../../components/ui";
import { joinDetails } from "../../../../utils/text";

const BLOCKER_HEADINGS: Record<DeletionBlocker["code"], ListRowContent> = {
  job_in_progress: { title: "A job is still open", icon: "construct-outline" },
  last_manager: { title: "You are the only manager", icon: "people-outline" },
  unsent_earnings: { title: "We still owe you money", icon: "wallet-outline" },
};

export function DeletionBlockerCard({
  blocker,
}: {
  blocker: DeletionBlocker;
}): ReactElement {
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow {...BLOCKER_HEADINGS[blocker.code]} tone="emphasis" />
      <Text color="secondary">{blocker.title}</Text>
      {blocker.jobs.map((job) => (
        <CardInset key={job.id}>
          <ListRow
            title={joinDetails(job.tailNumber, job.airportCode)}
            subtitle={JOB_STATUS_APPEARANCE[job.status].label}
            onPress={() => navigation.navigate("Job", { jobId: job.id })}
          />
        </CardInset>
      ))}
      {blocker.code === "last_manager" && (
        <Button
          label="Open Team"
          variant="secondary"
          onPress={() =>
            navigation.navigate("Drawer", { screen: "Team" }, { pop: true })
          }
        />
      )}
      {blocker.code === "unsent_earnings" && (
        <Button
          label="Open Earnings"
          variant="secondary"
          onPress={() =>
            navigation.navigate("Drawer", { screen: "Earnings" }, { pop: true })
          }
        />
      )}
    </Card>
  );
}
