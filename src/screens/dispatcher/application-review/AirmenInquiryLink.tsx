import type { ReactElement } from "react";
import { Sheet, Text, TextButton } from "../../../components/ui";
import { useDeviceAdapters } from "../../../device/device-adapters";
import { useSheet } from "../../../hooks/useSheet";

const AIRMEN_INQUIRY_URL = "https://amsrvs.registry.faa.gov/airmeninquiry/";

export function AirmenInquiryLink(): ReactElement {
  const { externalApps } = useDeviceAdapters();
  const addressSheet = useSheet();

  return (
    <>
      <TextButton
        label="Open FAA airmen inquiry"
        icon="open-outline"
        onPress={() =>
          externalApps
            .openWebPage(AIRMEN_INQUIRY_URL)
            .catch(addressSheet.openSheet)
        }
      />
      <Sheet title="Could not open the page" {...addressSheet.sheetProps}>
        <Text color="secondary">Go to this address in a browser.</Text>
        <Text variant="bodyStrong" color="emphasis" selectable>
          {AIRMEN_INQUIRY_URL}
        </Text>
      </Sheet>
    </>
  );
}
