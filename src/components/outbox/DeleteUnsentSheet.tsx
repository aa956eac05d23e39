import type { ReactElement } from "react";
import { ConfirmSheet, type ConfirmSheetProps } from "../ui";

export function DeleteUnsentSheet(
  props: Pick<ConfirmSheetProps, "isOpen" | "onClose" | "onConfirm">,
): ReactElement {
  return (
    <ConfirmSheet
      {...props}
      title="Delete without sending?"
      message="It is saved only on this phone, so it cannot be recovered."
      confirmLabel="Delete"
      dismissLabel="Keep it"
      isDestructive
    />
  );
}
