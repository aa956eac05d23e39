import { useState, type ReactElement } from "react";
import { useBlocks } from "../../api/blocks";
import { useHasPermission } from "../../api/permissions";
import { useSheet } from "../../hooks/useSheet";
import type { MenuItem } from "../ui";
import { BlockSheet, type BlockTarget } from "./BlockSheet";

interface BlockMenuItem {
  /** Empty when there is no `target`, or the user may not block. */
  blockItems: MenuItem[];
  /** Render it beside the menu. */
  blockSheet: ReactElement | null;
}

export function useBlockMenuItem(
  target: BlockTarget | null,
  isMenuOpen: boolean,
): BlockMenuItem {
  const canBlock = useHasPermission("manage_account") && target !== null;
  const blocks = useBlocks({ enabled: canBlock && isMenuOpen });
  const sheet = useSheet();
  // Fixed at selection, so that the sheet keeps its wording while it closes.
  const [action, setAction] = useState<"block" | "unblock">("block");

  if (!canBlock) {
    return { blockItems: [], blockSheet: null };
  }

  const isBlocked = blocks.data?.items.some(({ id }) => id === target.id);
  const item: MenuItem = {
    icon: "ban-outline",
    title: `${isBlocked ? "Unblock" : "Block"} ${target.name}`,
    subtitle: isBlocked
      ? "Blocked from future jobs"
      : "No future jobs together",
    onSelect: () => {
      setAction(isBlocked ? "unblock" : "block");
      sheet.openSheet();
    },
  };

  return {
    blockItems: [item],
    blockSheet: (
      <BlockSheet target={target} action={action} {...sheet.sheetProps} />
    ),
  };
}
