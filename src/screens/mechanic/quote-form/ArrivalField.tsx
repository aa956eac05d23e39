import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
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
import { describeTravel } from "../common/travel-labels";
import type { QuoteFormControl } from "./quote-form-schema";

const DELAY_CHOICES = [30 * MINUTE_MS, HOUR_MS, 2 * HOUR_MS, 4 * HOUR_MS].map(
  (delayMs) => ({ value: delayMs, label: formatDuration(delayMs) }),
);

function getDateFromNow(delayMs: number): Date {
  return new Date(Date.now() + delayMs);
}

export function ArrivalField({
  control,
  job: { airport, travelFromBase },
}: {
  control: QuoteFormControl;
  job: Job;
}): ReactElement {
  const { DateTimePicker } = useDeviceAdapters();
  const nowMs = useCurrentTime();
  const { field, fieldState } = useController({ control, name: "etaAt" });
  const [selectedDelayMs, setSelectedDelayMs] = useState<number>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const hasTime = field.value !== "";

  function selectDelay(delayMs: number): void {
    setSelectedDelayMs(delayMs);
    field.onChange(getDateFromNow(delayMs).toISOString());
  }

  function selectDate(date: Date): void {
    setIsPickerOpen(false);
    setSelectedDelayMs(undefined);
    field.onChange(date.toISOString());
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
              ? formatAirportDateTime(field.value, airport.timeZone)
              : "Pick a date and time"
          }
          subtitle={`Arrival time at ${airport.displayCode}`}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <FieldMessage
        error={fieldState.error?.message}
        hint={travelFromBase ? describeTravel(travelFromBase) : undefined}
      />

      {isPickerOpen && (
        <DateTimePicker
          title={`Arrival time at ${airport.displayCode}`}
          initialDate={
            new Date(
              hasTime
                ? Math.max(Date.parse(field.value), nowMs)
                : nowMs + HOUR_MS,
            )
          }
          minimumDate={new Date(nowMs)}
          maximumDate={new Date(nowMs + LIMITS.maxArrivalDays * DAY_MS)}
          timeZone={airport.timeZone}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
