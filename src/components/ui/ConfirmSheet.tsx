import type { ReactElement } from "react";
import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";
import { Text } from "./Text";

export interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  dismissLabel = "Not now",
  onConfirm,
  isDestructive = false,
  isBusy,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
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
