import type { ReactElement } from "react";
import { useOutboxStore } from "../../outbox/outbox-store";
import { formatCount } from "../../utils/text";
import { Banner } from "../ui";

/** Warns before an action that erases the outbox. */
export function UnsentItemsWarning(): ReactElement | null {
  const unsentCount = useOutboxStore((state) => state.entries.length);
  if (unsentCount === 0) {
    return null;
  }

  return (
    <Banner tone="emphasis" icon="time-outline">
      {formatCount(
        unsentCount,
        "unsent message or update",
        "unsent messages or updates",
      )}{" "}
      will be lost.
    </Banner>
  );
}
