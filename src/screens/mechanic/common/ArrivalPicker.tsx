import { useState, type ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import {
  ChoiceChips,
  Column,
  FieldMessage,
  SectionLabel,
} from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import {
  DAY_MS,
  formatDuration,
  HOUR_MS,
  MINUTE_MS,
} from "../../../utils/time";
import { AirportTimeRow } from "./AirportTimeRow";
import { describeDriveFromBase } from "./travel-labels";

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
  const nowMs = useCurrentTime();
  const [selectedDelayMs, setSelectedDelayMs] = useState<number>();

  const baseTimeMs = dueAt ? Math.max(Date.parse(dueAt), nowMs) : nowMs;

  function selectDelay(delayMs: number): void {
    setSelectedDelayMs(delayMs);
    onChange(getDateFromNow(delayMs).toISOString());
  }

  function selectTime(etaAt: string): void {
    setSelectedDelayMs(undefined);
    onChange(etaAt);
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
      <AirportTimeRow
        label={`Arrival time at ${airport.displayCode}`}
        placeholder="Pick a date and time"
        timeZone={airport.timeZone}
        value={value}
        defaultDelayMs={HOUR_MS}
        maximumDate={new Date(baseTimeMs + LIMITS.maxArrivalDays * DAY_MS)}
        onChange={selectTime}
      />
      <FieldMessage
        error={error}
        hint={
          travelFromBase ? describeDriveFromBase(travelFromBase) : undefined
        }
      />
    </Column>
  );
}
