import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useAirportCoverage } from "../../../api/airports";
import { Banner, Button } from "../../../components/ui";
import type { PostJobValues } from "../../../store/post-job-draft";
import { formatCount } from "../../../utils/text";
import { BillErrorBanner } from "../payment/BillErrorBanner";
import {
  isAlreadyPostedError,
  type DraftSubmission,
} from "./useDraftSubmission";

interface PostFooterProps {
  values: PostJobValues;
  submission: DraftSubmission;
  isUploading: boolean;
}

export function PostFooter({
  values,
  submission,
  isUploading,
}: PostFooterProps): ReactElement {
  const navigation = useNavigation();
  const { submitDraft, isSubmitting, submitError } = submission;
  const mechanicCount = useAirportCoverage(
    values.airport?.icao,
    values.requiredQualifications,
  ).data?.mechanicCount;
  const postLabel = mechanicCount
    ? `Post and alert ${formatCount(mechanicCount, "mechanic")}`
    : "Post Job";

  function openJobList(): void {
    navigation.dispatch(StackActions.popTo("Drawer", { screen: "Home" }));
  }

  return (
    <>
      {isAlreadyPostedError(submitError) ? (
        <Banner
          tone="danger"
          icon="alert-circle"
          action={{ label: "See jobs", onPress: openJobList }}
        >
          This job was already posted before your last edit. Posting again
          creates a second one.
        </Banner>
      ) : (
        <BillErrorBanner error={submitError} onRetry={submitDraft} />
      )}
      <Button
        label={isUploading ? "Uploading photos" : postLabel}
        isBusy={isSubmitting || isUploading}
        onPress={submitDraft}
      />
    </>
  );
}
