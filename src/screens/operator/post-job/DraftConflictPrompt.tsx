import type { ReactElement } from "react";
import { CardHeading } from "../../../components/job/CardHeading";
import {
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import {
  Button,
  Card,
  StateMessage,
  StatusBadge,
  Text,
} from "../../../components/ui";
import { useIsCompactWidth } from "../../../hooks/useIsCompactWidth";
import type { PostJobDraft } from "../../../store/post-job-draft";
import { formatDraftTitle } from "./draft-labels";

const TITLE = "You have an unfinished job";

interface DraftConflictPromptProps {
  draft: PostJobDraft;
  onContinue: () => void;
  onReplace: () => void;
}

export function DraftConflictPrompt({
  draft,
  onContinue,
  onReplace,
}: DraftConflictPromptProps): ReactElement {
  const isCompact = useIsCompactWidth();

  return (
    <Screen
      header={<ScreenHeader title="Post Job" leading="close" />}
      footer={
        <>
          <Button label="Continue draft" onPress={onContinue} />
          <Button
            label="Discard it and start new"
            variant="destructive"
            onPress={onReplace}
          />
        </>
      }
    >
      <ScrollContent>
        {isCompact ? (
          <Text role="heading" variant="heading">
            {TITLE}
          </Text>
        ) : (
          <StateMessage
            icon="document-text-outline"
            tone="emphasis"
            title={TITLE}
            message="It has not been posted. Finish it first, or discard it to start the new one."
          />
        )}
        <Card>
          <CardHeading
            title={formatDraftTitle(draft.values)}
            subtitle={draft.values.problem.trim() || "No problem described yet"}
            badge={<StatusBadge label="Draft" tone="emphasis" />}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
