import type { ReactElement } from "react";
import { useSignOut, type SignOutScope } from "../../session/auth";
import { useDeviceAdapters } from "../../device/device-adapters";
import { endSession } from "../../session/session-lifecycle";
import { RequestErrorBanner } from "../screen";
import { Button, ConfirmSheet } from "../ui";
import { UnsentItemsWarning } from "./UnsentItemsWarning";

const SHEET_TEXTS: Record<
  SignOutScope,
  { title: string; message: string; confirmLabel: string }
> = {
  this_phone: {
    title: "Sign out?",
    message: "This phone stops getting alerts, and its drafts are erased.",
    confirmLabel: "Sign out",
  },
  everywhere: {
    title: "Sign out everywhere?",
    message:
      "Every phone that uses this account is signed out, including this one.",
    confirmLabel: "Sign out everywhere",
  },
};

interface SignOutSheetProps {
  scope: SignOutScope;
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({
  scope,
  ...sheetProps
}: SignOutSheetProps): ReactElement {
  const deviceAdapters = useDeviceAdapters();
  const signOut = useSignOut(scope);

  return (
    <ConfirmSheet
      {...sheetProps}
      {...SHEET_TEXTS[scope]}
      isDestructive
      isBusy={signOut.isPending}
      onConfirm={signOut.mutate}
    >
      <UnsentItemsWarning />
      <RequestErrorBanner error={signOut.error} onRetry={signOut.mutate} />
      {signOut.isError && scope === "this_phone" && (
        <Button
          label="Remove account from this phone"
          variant="secondary"
          onPress={() => endSession(deviceAdapters)}
        />
      )}
    </ConfirmSheet>
  );
}
