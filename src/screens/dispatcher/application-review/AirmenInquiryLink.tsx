import type { ReactElement } from "react";
import { ExternalLink } from "../../../components/links/ExternalLink";
import { TextButton } from "../../../components/ui";

const AIRMEN_INQUIRY_URL = "https://amsrvs.registry.faa.gov/airmeninquiry/";

export function AirmenInquiryLink(): ReactElement {
  return (
    <ExternalLink
      target={{ kind: "web", address: AIRMEN_INQUIRY_URL }}
      renderControl={(openLink) => (
        <TextButton
          label="Open FAA airmen inquiry"
          icon="open-outline"
          onPress={openLink}
        />
      )}
    />
  );
}
