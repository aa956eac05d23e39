import type { ReactElement } from "react";
import { useSheet } from "../../hooks/useSheet";
import { IconButton, MenuSheet } from "../ui";
import type { BlockTarget } from "./BlockSheet";
import { useBlockMenuItem } from "./useBlockMenuItem";

/** The header menu of a screen whose only extra action is Block. */
export function BlockMenu({
  target,
}: {
  target: BlockTarget;
}): ReactElement | null {
  const menuSheet = useSheet();
  const { blockItems, blockSheet } = useBlockMenuItem(
    target,
    menuSheet.sheetProps.isOpen,
  );

  if (blockItems.length === 0) {
    return null;
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={menuSheet.openSheet}
      />
      <MenuSheet
        {...menuSheet.sheetProps}
        title={target.name}
        items={blockItems}
      />
      {blockSheet}
    </>
  );
}
