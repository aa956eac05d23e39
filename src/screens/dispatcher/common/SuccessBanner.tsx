import type { ReactElement } from "react";
import { Banner } from "../../../components/ui";
import { useAnnouncement } from "../../../hooks/useAnnouncement";

export function SuccessBanner({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <Banner tone="success" icon="checkmark-circle">
      {message}
    </Banner>
  );
}
