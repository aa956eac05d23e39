import { DateTime } from "luxon";
import { useState, type ReactElement } from "react";
import type { DateRange } from "../../../api/statements";
import { FieldPair } from "../../../components/form/FieldPair";
import {
  Button,
  Column,
  FieldMessage,
  SectionLabel,
} from "../../../components/ui";
import { useDeviceAdapters } from "../../../device/device-adapters";
import { parseTimestamp } from "../../../utils/time";
import { formatFullDate, moveRangeBound } from "./periods";

const EARLIEST_DATE = new Date("2020-01-01");
const BOUND_LABELS = { from: "First day", to: "Last day" };

interface DateFieldProps {
  bound: keyof DateRange;
  range: DateRange;
  onChange: (range: DateRange) => void;
}

function DateField({ bound, range, onChange }: DateFieldProps): ReactElement {
  const { DateTimePicker } = useDeviceAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(date: Date): void {
    setIsPickerOpen(false);
    onChange(moveRangeBound(range, bound, DateTime.fromJSDate(date)));
  }

  return (
    <Column gap="sm">
      <SectionLabel>{BOUND_LABELS[bound]}</SectionLabel>
      <Button
        label={formatFullDate(range[bound])}
        variant="secondary"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          title={BOUND_LABELS[bound]}
          mode="date"
          initialDate={parseTimestamp(range[bound]).toJSDate()}
          minimumDate={EARLIEST_DATE}
          timeZone={DateTime.now().zoneName}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

export function DateRangeFields(
  props: Omit<DateFieldProps, "bound">,
): ReactElement {
  return (
    <Column gap="sm">
      <FieldPair>
        <DateField bound="from" {...props} />
        <DateField bound="to" {...props} />
      </FieldPair>
      <FieldMessage hint="Up to one year. Dates are local to each job’s airport." />
    </Column>
  );
}
