import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { Button, ButtonRow } from "../../../components/ui";
import { isBudgetDeclined } from "./DeclinesCard";
import { GetQuotesButton } from "./GetQuotesButton";
import { RaiseBudgetButton } from "./RaiseBudgetButton";
import { ReplaceMechanicButton } from "./ReplaceMechanicButton";

const MAIN_ACTIONS = [
  "replace_mechanic",
  "raise_budget",
  "decide_change",
  "confirm_charge",
  "charge_card",
  "review",
  "repost",
] as const;

type MainAction = (typeof MAIN_ACTIONS)[number];

/** Undefined while the job needs nothing from the operator. */
export function findMainAction(job: Job): MainAction | undefined {
  // The card of declines holds the budget's buttons itself.
  if (isBudgetDeclined(job)) {
    return undefined;
  }

  return MAIN_ACTIONS.find((action) => job.allowedActions.includes(action));
}

export function MainActionButton({
  job,
  action,
}: {
  job: Job;
  action: MainAction;
}): ReactElement {
  const navigation = useNavigation();
  const params = { jobId: job.id };

  switch (action) {
    case "replace_mechanic":
      return <ReplaceMechanicButton job={job} />;
    case "raise_budget":
      return (
        <ButtonRow>
          <RaiseBudgetButton job={job} />
          <GetQuotesButton job={job} />
        </ButtonRow>
      );
    case "decide_change":
      return (
        <Button
          label="Review change request"
          onPress={() => navigation.navigate("ChangeRequests", params)}
        />
      );
    case "confirm_charge":
    case "charge_card":
      return (
        <Button
          label="Continue to payment"
          icon="card-outline"
          onPress={() => navigation.navigate("Payment", params)}
        />
      );
    case "review":
      return (
        <Button
          label="Leave a review"
          icon="star"
          onPress={() => navigation.navigate("Review", params)}
        />
      );
    case "repost":
      return (
        <Button
          label="Repost"
          icon="refresh"
          onPress={() =>
            navigation.navigate("PostJob", { repostJobId: job.id })
          }
        />
      );
  }
}
