import { DateTime } from "luxon";
import { useState, type ReactElement } from "react";
import type { Airport } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import {
  ChoiceChips,
  Column,
  FieldMessage,
  ListRow,
  RowGroup,
  SectionLabel,
} from "../../../components/ui";
import { useDeviceAdapters } from "../../../device/device-adapters";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { DAY_MS, formatAirportDateTime } from "../../../utils/time";

const TOMORROW_CHOICES = [
  { hour: 8, label: "8 AM" },
  { hour: 11, label: "11 AM" },
  { hour: 15, label: "3 PM" },
];

function getTimeTomorrow(
  hour: number,
  timeZone: string,
  nowMs: number,
): string {
  return DateTime.fromMillis(nowMs, { zone: timeZone })
    .plus({ days: 1 })
    .set({ hour })
    .startOf("hour")
    .toJSDate()
    .toISOString();
}

interface ReturnTimeFieldProps {
  airport: Airport;
  /** An ISO timestamp, or "" for none. */
  value: string;
  error: string | undefined;
  onChange: (returnAt: string) => void;
}

export function ReturnTimeField({
  airport,
  value,
  error,
  onChange,
}: ReturnTimeFieldProps): ReactElement {
  const { DateTimePicker } = useDeviceAdapters();
  const nowMs = useCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasTime = value !== "";
  const title = `Return time at ${airport.displayCode}`;

  function selectDate(date: Date): void {
    setIsPickerOpen(false);
    onChange(date.toISOString());
  }

  return (
    <Column gap="sm">
      <SectionLabel>Back tomorrow at</SectionLabel>
      <ChoiceChips
        accessibilityLabel="Back tomorrow at"
        choices={TOMORROW_CHOICES.map(({ hour, label }) => ({
          value: getTimeTomorrow(hour, airport.timeZone, nowMs),
          label,
        }))}
        selectedValue={value}
        onSelect={onChange}
      />
      <RowGroup>
        <ListRow
          icon="time-outline"
          tone={hasTime ? "accent" : "secondary"}
          title={
            hasTime
              ? formatAirportDateTime(value, airport.timeZone)
              : "Pick another date and time"
          }
          subtitle={title}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {error !== undefined && <FieldMessage error={error} />}

      {isPickerOpen && (
        <DateTimePicker
          title={title}
          initialDate={
            new Date(
              hasTime ? Math.max(Date.parse(value), nowMs) : nowMs + DAY_MS,
            )
          }
          minimumDate={new Date(nowMs)}
          maximumDate={new Date(nowMs + LIMITS.maxPauseDays * DAY_MS)}
          timeZone={airport.timeZone}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
