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

const MODES = {
  date: {
    inputType: "date",
    format: "yyyy-MM-dd",
    inputLabel: "Date",
    buttonLabel: "Set date",
  },
  datetime: {
    inputType: "datetime-local",
    format: "yyyy-MM-dd'T'HH:mm",
    inputLabel: "Date and time",
    buttonLabel: "Set time",
  },
};

export function FakeDateTimePicker({
  title,
  mode = "datetime",
  initialDate,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { inputType, format, inputLabel, buttonLabel } = MODES[mode];
  const [localTime, setLocalTime] = useState(
    DateTime.fromJSDate(initialDate, { zone: timeZone }).toFormat(format),
  );
  const dateTime = DateTime.fromISO(localTime, { zone: timeZone });

  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        type={inputType}
        aria-label={inputLabel}
        value={localTime}
        onChange={(event) => setLocalTime(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label={buttonLabel}
        disabled={!dateTime.isValid}
        onPress={() => onConfirm(dateTime.toJSDate())}
      />
    </Sheet>
  );
}
