import type { ReactElement } from "react";
import { useSheet } from "../../hooks/useSheet";
import { HeaderMenu } from "../ui";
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
      <HeaderMenu sheet={menuSheet} title={target.name} items={blockItems} />
      {blockSheet}
    </>
  );
}
