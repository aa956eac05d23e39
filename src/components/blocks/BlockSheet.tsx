import type { ReactElement } from "react";
import { useSetBlock } from "../../api/blocks";
import { useCurrentUser } from "../../session/current-user";
import { RequestErrorBanner } from "../screen";
import { ConfirmSheet } from "../ui";

export interface BlockTarget {
  /** A mechanic's id, or an operator account's. */
  id: string;
  name: string;
}

const EFFECTS = {
  operator: {
    block:
      "They will not be alerted to your jobs or able to take them, and their quotes are withdrawn.",
    unblock: "They can be alerted to your jobs and quote on them again.",
  },
  mechanic: {
    block:
      "You will not see their jobs or be alerted to them, and your quotes to them are withdrawn.",
    unblock: "You can see their jobs and be alerted to them again.",
  },
};

interface BlockSheetProps {
  target: BlockTarget;
  action: "block" | "unblock";
  isOpen: boolean;
  onClose: () => void;
}

export function BlockSheet({
  target,
  action,
  isOpen,
  onClose,
}: BlockSheetProps): ReactElement {
  const { role } = useCurrentUser();
  const setBlock = useSetBlock(target.id);
  const effects = EFFECTS[role === "operator" ? "operator" : "mechanic"];
  const isBlocking = action === "block";
  const label = isBlocking ? "Block" : "Unblock";

  function closeSheet(): void {
    setBlock.reset();
    onClose();
  }

  function confirmAction(): void {
    setBlock.mutate(isBlocking, { onSuccess: onClose });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={`${label} ${target.name}?`}
      message={
        isBlocking
          ? `${effects.block} A job in progress continues. We do not tell them, and you can undo it in Profile and settings.`
          : effects.unblock
      }
      confirmLabel={label}
      isDestructive={isBlocking}
      isBusy={setBlock.isPending}
      onConfirm={confirmAction}
    >
      <RequestErrorBanner error={setBlock.error} onRetry={confirmAction} />
    </ConfirmSheet>
  );
}
