import { useState } from "react";

export interface SheetState {
  openSheet: () => void;
  /** Spread these on the sheet. */
  sheetProps: { isOpen: boolean; onClose: () => void };
}

export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false);

  return {
    openSheet: () => setIsOpen(true),
    sheetProps: { isOpen, onClose: () => setIsOpen(false) },
  };
}
