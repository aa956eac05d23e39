import type { ReactElement } from "react";
import type { Airport } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import {
  ChoiceChips,
  Column,
  FieldMessage,
  SectionLabel,
} from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { DAY_MS, getZonedTime } from "../../../utils/time";
import { AirportTimeRow } from "../common/AirportTimeRow";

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
  return getZonedTime(nowMs, timeZone)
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
  const nowMs = useCurrentTime();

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
      <AirportTimeRow
        label={`Return time at ${airport.displayCode}`}
        placeholder="Pick another date and time"
        timeZone={airport.timeZone}
        value={value}
        defaultDelayMs={DAY_MS}
        maximumDate={new Date(nowMs + LIMITS.maxPauseDays * DAY_MS)}
        onChange={onChange}
      />
      {error !== undefined && <FieldMessage error={error} />}
    </Column>
  );
}
