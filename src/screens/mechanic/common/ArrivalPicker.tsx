import { useState, type ReactElement } from "react";
import type { Job } from "../../../api/generated";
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
import {
  DAY_MS,
  formatAirportDateTime,
  formatDuration,
  HOUR_MS,
  MINUTE_MS,
} from "../../../utils/time";
import { describeTravel } from "./travel-labels";

const DELAY_CHOICES = [30 * MINUTE_MS, HOUR_MS, 2 * HOUR_MS, 4 * HOUR_MS].map(
  (delayMs) => ({ value: delayMs, label: formatDuration(delayMs) }),
);

function getDateFromNow(delayMs: number): Date {
  return new Date(Date.now() + delayMs);
}

interface ArrivalPickerProps {
  job: Job;
  /** An ISO timestamp, or "" for none. */
  value: string;
  error: string | undefined;
  onChange: (etaAt: string) => void;
}

export function ArrivalPicker({
  job: { airport, travelFromBase, dueAt },
  value,
  error,
  onChange,
}: ArrivalPickerProps): ReactElement {
  const { DateTimePicker } = useDeviceAdapters();
  const nowMs = useCurrentTime();
  const [selectedDelayMs, setSelectedDelayMs] = useState<number>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const hasTime = value !== "";
  const baseTimeMs = dueAt ? Math.max(Date.parse(dueAt), nowMs) : nowMs;

  function selectDelay(delayMs: number): void {
    setSelectedDelayMs(delayMs);
    onChange(getDateFromNow(delayMs).toISOString());
  }

  function selectDate(date: Date): void {
    setIsPickerOpen(false);
    setSelectedDelayMs(undefined);
    onChange(date.toISOString());
  }

  return (
    <Column gap="sm">
      <SectionLabel>You can arrive in</SectionLabel>
      <ChoiceChips
        accessibilityLabel="You can arrive in"
        choices={DELAY_CHOICES}
        selectedValue={selectedDelayMs}
        onSelect={selectDelay}
      />
      <RowGroup>
        <ListRow
          icon="time-outline"
          tone={hasTime ? "accent" : "secondary"}
          title={
            hasTime
              ? formatAirportDateTime(value, airport.timeZone)
              : "Pick a date and time"
          }
          subtitle={`Arrival time at ${airport.displayCode}`}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <FieldMessage
        error={error}
        hint={travelFromBase ? describeTravel(travelFromBase) : undefined}
      />

      {isPickerOpen && (
        <DateTimePicker
          title={`Arrival time at ${airport.displayCode}`}
          initialDate={
            new Date(
              hasTime ? Math.max(Date.parse(value), nowMs) : nowMs + HOUR_MS,
            )
          }
          minimumDate={new Date(nowMs)}
          maximumDate={new Date(baseTimeMs + LIMITS.maxArrivalDays * DAY_MS)}
          timeZone={airport.timeZone}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
