import { DateTime } from "luxon";
import { useState, type ReactElement } from "react";
import { LIMITS } from "../../api/generated/limits";
import { useDeviceAdapters } from "../../device/device-adapters";
import { Column, FieldMessage, ListRow, RowGroup } from "../ui";
import { formatValidity } from "./document-dates";

interface ExpiryDateFieldProps {
  /** YYYY-MM-DD */
  value: string | null;
  onChange: (expiresOn: string) => void;
  error?: string;
}

export function ExpiryDateField({
  value,
  onChange,
  error,
}: ExpiryDateFieldProps): ReactElement {
  const { DateTimePicker } = useDeviceAdapters();
  const [openedAt, setOpenedAt] = useState<DateTime<true> | null>(null);

  function confirmDate(date: Date): void {
    setOpenedAt(null);
    onChange(
      DateTime.fromJSDate(date).toFormat("yyyy-MM-dd", { locale: "en-US" }),
    );
  }

  return (
    <Column gap="sm">
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          tone={value === null ? "secondary" : "success"}
          title="Expiration date"
          subtitle={
            value === null ? "As the document shows it" : formatValidity(value)
          }
          onPress={() => setOpenedAt(DateTime.now())}
        />
      </RowGroup>
      <FieldMessage error={error} />
      {openedAt && (
        <DateTimePicker
          title="Valid through"
          mode="date"
          timeZone={openedAt.zoneName}
          initialDate={(value === null
            ? openedAt
            : DateTime.fromISO(value)
          ).toJSDate()}
          minimumDate={openedAt.startOf("day").toJSDate()}
          maximumDate={openedAt
            .plus({ years: LIMITS.maxDocumentYears })
            .toJSDate()}
          onConfirm={confirmDate}
          onCancel={() => setOpenedAt(null)}
        />
      )}
    </Column>
  );
}
