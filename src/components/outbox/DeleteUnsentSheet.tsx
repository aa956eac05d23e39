import type { ReactElement } from "react";
import { ConfirmSheet, type ConfirmSheetProps } from "../ui";

export function DeleteUnsentSheet({
  title = "Delete without sending?",
  ...props
}: Pick<ConfirmSheetProps, "isOpen" | "onClose" | "onConfirm"> & {
  title?: string;
}): ReactElement {
  return (
    <ConfirmSheet
      {...props}
      title={title}
      message="It is saved only on this phone, so it cannot be recovered."
      confirmLabel="Delete"
      dismissLabel="Keep it"
      isDestructive
    />
  );
}
