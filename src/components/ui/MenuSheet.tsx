import { useRef, type ReactElement } from "react";
import { Platform } from "react-native";
import { ListRow, type ListRowContent } from "./ListRow";
import { Sheet, type SheetProps } from "./Sheet";

export interface MenuItem extends ListRowContent {
  onSelect: () => void;
}

/** A list of actions. Selecting one closes the sheet, then runs it. */
export function MenuSheet({
  items,
  children,
  ...sheetProps
}: Omit<SheetProps, "onDismissed"> & { items: MenuItem[] }): ReactElement {
  const deferredItem = useRef<MenuItem>(null);

  function selectItem(item: MenuItem): void {
    sheetProps.onClose();

    // iOS cannot present another sheet or a system picker until this one has been dismissed.
    if (Platform.OS === "ios") {
      deferredItem.current = item;
    } else {
      item.onSelect();
    }
  }

  function runDeferredItem(): void {
    deferredItem.current?.onSelect();
    deferredItem.current = null;
  }

  return (
    <Sheet {...sheetProps} onDismissed={runDeferredItem}>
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
