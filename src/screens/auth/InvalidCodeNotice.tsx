import type { ReactElement } from "react";
import { LIMITS } from "../../api/generated/limits";
import {
  Column,
  FieldMessage,
  StackingRow,
  Text,
  TextButton,
} from "../../components/ui";

interface InvalidCodeNoticeProps {
  message: string;
  isSending: boolean;
  onSendNewCode: () => void;
}

/** The server refuses a mistyped, expired and exhausted code alike, so a new one is always on offer. */
export function InvalidCodeNotice({
  message,
  isSending,
  onSendNewCode,
}: InvalidCodeNoticeProps): ReactElement {
  return (
    <Column gap="none">
      <StackingRow
        trailing={
          <TextButton
            label="Send a new code"
            disabled={isSending}
            onPress={onSendNewCode}
          />
        }
      >
        <FieldMessage error={message} />
      </StackingRow>
      <Text variant="small" color="secondary">
        {`A code stops working after ${LIMITS.signInCodeLifetimeMinutes} minutes or ${LIMITS.maxSignInCodeAttempts} wrong tries.`}
      </Text>
    </Column>
  );
}
