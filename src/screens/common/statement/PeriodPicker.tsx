import { DateTime } from "luxon";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { DateRange } from "../../../api/statements";
import {
  IconButton,
  Row,
  SegmentedControl,
  Text,
} from "../../../components/ui";
import { dimensions } from "../../../theme";
import { parseTimestamp } from "../../../utils/time";
import { DateRangeFields } from "./DateRangeFields";
import { createCurrentPeriod, createRange, type Period } from "./periods";

const PERIOD_CHOICES = [
  { value: "thisMonth", label: "This month" },
  { value: "lastMonth", label: "Last month" },
  { value: "year", label: "Year" },
  { value: "dates", label: "Dates" },
] as const;

interface YearStepperProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

function YearStepper({ range, onChange }: YearStepperProps): ReactElement {
  const start = parseTimestamp(range.from);

  function addYears(years: number): void {
    onChange(createRange(start.plus({ years }), "year"));
  }

  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label="Previous year"
        onPress={() => addYears(-1)}
      />
      <Text variant="subheading">{start.year}</Text>
      {start.year < DateTime.now().year ? (
        <IconButton
          icon="chevron-forward"
          label="Next year"
          onPress={() => addYears(1)}
        />
      ) : (
        <View style={{ width: dimensions.touchTarget }} />
      )}
    </Row>
  );
}

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({
  period,
  onChange,
}: PeriodPickerProps): ReactElement {
  const rangeProps = {
    range: period.range,
    onChange: (range: DateRange) => onChange({ ...period, range }),
  };

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Period"
        choices={PERIOD_CHOICES}
        selectedValue={period.type}
        onSelect={(type) =>
          onChange(
            type === "dates" ? { ...period, type } : createCurrentPeriod(type),
          )
        }
      />
      {period.type === "year" && <YearStepper {...rangeProps} />}
      {period.type === "dates" && <DateRangeFields {...rangeProps} />}
    </>
  );
}
