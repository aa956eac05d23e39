import { useState, type ReactElement } from "react";
import { ListRow, RowGroup } from "../../../components/ui";
import { useDeviceAdapters } from "../../../device/device-adapters";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { formatAirportDateTime } from "../../../utils/time";

interface AirportTimeRowProps {
  label: string;
  placeholder: string;
  timeZone: string;
  /** An ISO timestamp, or "" for none. */
  value: string;
  /** With no `value`, the picker opens this long after the current time. */
  defaultDelayMs: number;
  maximumDate: Date;
  onChange: (timestamp: string) => void;
}

/** Shows a future time in `timeZone`, and opens the picker for it. */
export function AirportTimeRow({
  label,
  placeholder,
  timeZone,
  value,
  defaultDelayMs,
  maximumDate,
  onChange,
}: AirportTimeRowProps): ReactElement {
  const { DateTimePicker } = useDeviceAdapters();
  const nowMs = useCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasTime = value !== "";
  const initialTimeMs = hasTime
    ? Math.max(Date.parse(value), nowMs)
    : nowMs + defaultDelayMs;

  function selectDate(date: Date): void {
    setIsPickerOpen(false);
    onChange(date.toISOString());
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="time-outline"
          tone={hasTime ? "accent" : "secondary"}
          title={hasTime ? formatAirportDateTime(value, timeZone) : placeholder}
          subtitle={label}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <DateTimePicker
          title={label}
          initialDate={new Date(initialTimeMs)}
          minimumDate={new Date(nowMs)}
          maximumDate={maximumDate}
          timeZone={timeZone}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
