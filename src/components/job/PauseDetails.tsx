import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import type { Pause } from "../../api/generated";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { CardInset, Column, IconButton, Row, Text } from "../ui";

function TrackingNumberRow({
  trackingNumber,
}: {
  trackingNumber: string;
}): ReactElement {
  const { mutate: copyNumber, data: isCopied } = useMutation({
    mutationFn: () => setStringAsync(trackingNumber),
  });
  useAnnouncement(isCopied ? "Copied" : undefined);

  return (
    <Row gap="sm">
      <Column gap="none" fill>
        <Text variant="small" color="secondary">
          Tracking number
        </Text>
        <Text variant="bodyStrong" selectable>
          {trackingNumber}
        </Text>
      </Column>
      <IconButton
        icon={isCopied ? "checkmark" : "copy-outline"}
        label="Copy tracking number"
        color="emphasis"
        onPress={() => copyNumber()}
      />
    </Row>
  );
}

/** Renders nothing for a pause with neither a note nor a tracking number. */
export function PauseDetails({
  pause: { note, trackingNumber },
}: {
  pause: Pause;
}): ReactElement | null {
  if (note === null && trackingNumber === null) {
    return null;
  }

  return (
    <CardInset>
      <Column gap="xs">
        {trackingNumber !== null && (
          <TrackingNumberRow
            key={trackingNumber}
            trackingNumber={trackingNumber}
          />
        )}
        {note !== null && (
          <Text variant="small" selectable>
            {note}
          </Text>
        )}
      </Column>
    </CardInset>
  );
}
