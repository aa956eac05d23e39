import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { DeclineCount, DeclineReason, Job } from "../../../api/generated";
import { Button, ButtonRow, Card, ListRow } from "../../../components/ui";
import { formatCentsCompact } from "../../../utils/money";
import { formatCount } from "../../../utils/text";
import { GetQuotesButton } from "./GetQuotesButton";
import { RaiseBudgetButton } from "./RaiseBudgetButton";

function describeDeclines(
  { reason, count }: DeclineCount,
  { budgetCents }: Job,
): string {
  const budget =
    budgetCents === null ? "the pay" : formatCentsCompact(budgetCents);
  const statements: Record<DeclineReason, string> = {
    budget_too_low: `said that ${budget} is too low`,
    too_far: "said that it is too far",
    busy: count === 1 ? "is busy" : "are busy",
    aircraft_type: `${count === 1 ? "does" : "do"} not work on this type`,
    other: "had another reason",
  };

  return `${count} ${statements[reason]}`;
}

/** True if a higher budget, or quotes, could change a mechanic's mind. */
export function isBudgetDeclined(job: Job): boolean {
  return (
    job.allowedActions.includes("raise_budget") &&
    job.declineCounts.some(({ reason }) => reason !== "aircraft_type")
  );
}

/** Why mechanics declined the posted job, with the actions that would help. */
export function DeclinesCard({ job }: { job: Job }): ReactElement | null {
  const navigation = useNavigation();
  const declineCount = job.declineCounts.reduce(
    (sum, { count }) => sum + count,
    0,
  );
  if (declineCount === 0) {
    return null;
  }

  const reasons = job.declineCounts.map(({ reason }) => reason);
  const canAddDetails =
    job.allowedActions.includes("edit") &&
    reasons.some((reason) => reason === "aircraft_type" || reason === "other");

  return (
    <Card>
      <ListRow
        icon="trending-up"
        tone="emphasis"
        title={`${formatCount(declineCount, "mechanic")} passed`}
        subtitle={job.declineCounts
          .map((entry) => describeDeclines(entry, job))
          .join("\n")}
      />
      {isBudgetDeclined(job) && (
        <ButtonRow>
          <RaiseBudgetButton job={job} />
          <GetQuotesButton job={job} />
        </ButtonRow>
      )}
      {canAddDetails && (
        <Button
          label="Edit the details"
          variant="secondary"
          onPress={() => navigation.navigate("EditJob", { jobId: job.id })}
        />
      )}
    </Card>
  );
}
