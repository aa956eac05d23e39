import { useImperativeHandle, useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import type { Airport } from "../../../../api/generated";
import {
  Button,
  Column,
  FieldMessage,
  IconButton,
  Row,
} from "../../../../components/ui";
import { useDeviceAdapters } from "../../../../device/device-adapters";
import { formatAirportDateTime, getZonedTime } from "../../../../utils/time";
import type { PostJobForm } from "../post-job-schema";

const DEFAULT_DUE_HOUR = 9;

/** Tomorrow morning at the airport. */
function getDefaultDueDate(timeZone: string): Date {
  return getZonedTime(Date.now(), timeZone)
    .plus({ days: 1 })
    .set({ hour: DEFAULT_DUE_HOUR })
    .startOf("hour")
    .toJSDate();
}

export function DueTimeField({
  form,
  airport,
}: {
  form: PostJobForm;
  airport: Airport;
}): ReactElement {
  const { DateTimePicker } = useDeviceAdapters();
  const [pickerDates, setPickerDates] = useState<{
    initialDate: Date;
    minimumDate: Date;
  } | null>(null);
  const {
    field: { ref, value: dueAt, onChange },
    fieldState,
  } = useController({ control: form.control, name: "dueAt" });

  function openPicker(): void {
    const now = new Date();
    const isDueInFuture = dueAt !== null && new Date(dueAt) > now;

    setPickerDates({
      initialDate: isDueInFuture
        ? new Date(dueAt)
        : getDefaultDueDate(airport.timeZone),
      minimumDate: now,
    });
  }

  function confirmDate(date: Date): void {
    setPickerDates(null);
    onChange(date.toISOString());
    void form.trigger("dueAt");
  }

  useImperativeHandle(ref, () => ({ focus: openPicker }));

  return (
    <>
      <Row gap="xs">
        <Column fill>
          <Button
            label={
              dueAt === null
                ? "Set date and time"
                : formatAirportDateTime(dueAt, airport.timeZone)
            }
            variant="secondary"
            onPress={openPicker}
          />
        </Column>
        {dueAt !== null && (
          <IconButton
            icon="close-circle-outline"
            label="Clear date and time"
            color="secondary"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      <FieldMessage
        error={fieldState.error?.message}
        hint={`Optional. Local time at ${airport.displayCode}.`}
      />
      {pickerDates && (
        <DateTimePicker
          {...pickerDates}
          title="Needed by"
          timeZone={airport.timeZone}
          onConfirm={confirmDate}
          onCancel={() => setPickerDates(null)}
        />
      )}
    </>
  );
}
