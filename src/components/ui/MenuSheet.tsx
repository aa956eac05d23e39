import type { ReactElement } from "react";
import { ListRow, type ListRowContent } from "./ListRow";
import { runAfterModalDismissal } from "./modal-dismissal";
import { Sheet, type SheetProps } from "./Sheet";

export interface MenuItem extends ListRowContent {
  onSelect: () => void;
}

/** A list of actions. Selecting one closes the sheet, then runs it. */
export function MenuSheet({
  items,
  children,
  ...sheetProps
}: SheetProps & { items: MenuItem[] }): ReactElement {
  function selectItem(item: MenuItem): void {
    sheetProps.onClose();
    runAfterModalDismissal(item.onSelect);
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      {items.map((item) => (
        <ListRow
          key={item.title}
          {...item}
          titleColor={item.tone === "danger" ? "danger" : "primary"}
          onPress={() => selectItem(item)}
        />
      ))}
    </Sheet>
  );
}
