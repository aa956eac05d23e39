import type { ReactElement } from "react";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";
import { Text } from "./Text";

export interface SheetRefusal {
  title: string;
  message: string;
  dismissLabel: string;
}

export interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Replaces the question and its buttons once it no longer applies. */
  refusal?: SheetRefusal;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  dismissLabel = "Not now",
  onConfirm,
  isDestructive = false,
  isBusy,
  refusal,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  useAnnouncement(refusal?.message);

  if (refusal) {
    return (
      <Sheet {...sheetProps} title={refusal.title}>
        <Banner tone="emphasis" icon="information-circle">
          {refusal.message}
        </Banner>
        <Button label={refusal.dismissLabel} onPress={sheetProps.onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet {...sheetProps}>
      <Text color="secondary">{message}</Text>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "primary"}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        label={dismissLabel}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
