import { DateTime } from "luxon";
import { useState, type CSSProperties, type ReactElement } from "react";
import { Button, Sheet } from "../../src/components/ui";
import type { DateTimePickerProps } from "../../src/device/interfaces";
import { dimensions, spacing, textVariants } from "../../src/theme";

const INPUT_STYLE: CSSProperties = {
  height: dimensions.controlHeight,
  paddingInline: spacing.md,
  colorScheme: "dark",
  fontFamily: textVariants.body.fontFamily,
  fontSize: textVariants.body.fontSize,
};

export function FakeDateTimePicker({
  title,
  initialDate,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [localTime, setLocalTime] = useState(
    DateTime.fromJSDate(initialDate, { zone: timeZone }).toFormat(
      "yyyy-MM-dd'T'HH:mm",
    ),
  );
  const dateTime = DateTime.fromISO(localTime, { zone: timeZone });

  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={localTime}
        onChange={(event) => setLocalTime(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label="Set time"
        disabled={!dateTime.isValid}
        onPress={() => onConfirm(dateTime.toJSDate())}
      />
    </Sheet>
  );
}
