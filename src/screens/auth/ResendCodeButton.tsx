import { useState, type ReactElement } from "react";
import { Text, TextButton } from "../../components/ui";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { SECOND_MS } from "../../utils/time";

const RESEND_DELAY_SECONDS = 30;

/** Counts down from when it is mounted, then offers to resend. */
export function ResendCodeButton({
  onResend,
  isBusy,
  isHidden,
}: {
  onResend: () => void;
  isBusy: boolean;
  /** The countdown continues while hidden. */
  isHidden: boolean;
}): ReactElement | null {
  const nowMs = useCurrentTime(SECOND_MS);
  const [mountedAtMs] = useState(nowMs);
  const remainingSeconds =
    RESEND_DELAY_SECONDS - Math.round((nowMs - mountedAtMs) / SECOND_MS);

  if (isHidden) {
    return null;
  }

  if (remainingSeconds > 0) {
    return (
      <Text color="secondary">
        Resend in 0:{String(remainingSeconds).padStart(2, "0")}
      </Text>
    );
  }

  return (
    <TextButton label="Resend code" disabled={isBusy} onPress={onResend} />
  );
}
