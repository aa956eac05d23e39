import type { ReactElement } from "react";
import type { SheetState } from "../../hooks/useSheet";
import { IconButton } from "./IconButton";
import { MenuSheet, type MenuItem } from "./MenuSheet";

interface HeaderMenuProps {
  sheet: SheetState;
  title: string;
  items: MenuItem[];
}

/** A header's "More actions" button, and the menu that it opens. */
export function HeaderMenu({
  sheet,
  title,
  items,
}: HeaderMenuProps): ReactElement {
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={sheet.openSheet}
      />
      <MenuSheet {...sheet.sheetProps} title={title} items={items} />
    </>
  );
}
