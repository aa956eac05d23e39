import type { ReactElement } from "react";
import { Banner } from "../ui";

export function SuspensionBanner({ reason }: { reason: string }): ReactElement {
  return (
    <Banner tone="danger" icon="ban-outline" title="Your account is suspended">
      {`${reason}\nYou cannot post jobs or hire for now. You can still pay and read your records.`}
    </Banner>
  );
}
