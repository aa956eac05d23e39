import type { ReactElement } from "react";
import { useDeviceAdapters } from "../../device/device-adapters";
import { useSheet } from "../../hooks/useSheet";
import { Sheet, Text } from "../ui";

const FAILURE_TEXTS = {
  web: {
    title: "Could not open the page",
    hint: "Go to this address in a browser.",
  },
  email: {
    title: "Could not start an email",
    hint: "Write to this address from any mail app.",
  },
};

export interface LinkTarget {
  kind: "web" | "email";
  address: string;
}

interface ExternalLinkProps {
  target: LinkTarget;
  renderControl: (openLink: () => void) => ReactElement;
}

/** Opens `target` in another app. Shows its address when the phone has no app for it. */
export function ExternalLink({
  target: { kind, address },
  renderControl,
}: ExternalLinkProps): ReactElement {
  const { externalApps } = useDeviceAdapters();
  const addressSheet = useSheet();
  const { title, hint } = FAILURE_TEXTS[kind];

  function openLink(): void {
    const request =
      kind === "web"
        ? externalApps.openWebPage(address)
        : externalApps.composeEmail(address);
    request.catch(addressSheet.openSheet);
  }

  return (
    <>
      {renderControl(openLink)}
      <Sheet title={title} {...addressSheet.sheetProps}>
        <Text color="secondary">{hint}</Text>
        <Text variant="bodyStrong" color="emphasis" selectable>
          {address}
        </Text>
      </Sheet>
    </>
  );
}
