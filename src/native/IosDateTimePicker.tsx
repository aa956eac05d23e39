import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Button, Column, Sheet } from "../components/ui";
import type { DateTimePickerProps } from "../device/interfaces";
import { resolveTimeZone } from "../utils/time-zones";

export function IosDateTimePicker({
  title,
  mode = "datetime",
  initialDate,
  minimumDate,
  maximumDate,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [pickedDate, setPickedDate] = useState(initialDate);

  // The wheels show `minimumDate` in place of an earlier value, and report no change.
  const date = pickedDate < minimumDate ? minimumDate : pickedDate;

  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <Column align="center">
        <NativeDateTimePicker
          mode={mode}
          display="spinner"
          themeVariant="dark"
          value={date}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          timeZoneName={resolveTimeZone(timeZone)}
          onValueChange={(_event, newDate) => setPickedDate(newDate)}
        />
      </Column>
      <Button
        label={mode === "date" ? "Set date" : "Set time"}
        onPress={() => onConfirm(date)}
      />
    </Sheet>
  );
}
