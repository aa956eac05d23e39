import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { useDeviceAdapters } from "../device/device-adapters";
import type { DateTimePickerProps } from "../device/interfaces";
import { resolveTimeZone } from "../utils/time-zones";

/** Android has one dialog for the date and one for the time. The second takes no bounds, so the form validates the result. */
export function AndroidDateTimePicker({
  mode = "datetime",
  initialDate,
  minimumDate,
  maximumDate,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const { crashReporter } = useDeviceAdapters();

  const openDialogs = useEffectEvent(() => {
    const sharedOptions = {
      timeZoneName: resolveTimeZone(timeZone),
      onDismiss: onCancel,
      onError(error: Error): void {
        crashReporter.reportError(error);
        onCancel();
      },
    };

    function openTimeDialog(date: Date): void {
      DateTimePickerAndroid.open({
        ...sharedOptions,
        mode: "time",
        value: date,
        onValueChange: (_event, dateTime) => onConfirm(dateTime),
      });
    }

    DateTimePickerAndroid.open({
      ...sharedOptions,
      mode: "date",
      value: initialDate,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) =>
        mode === "date" ? onConfirm(date) : openTimeDialog(date),
    });
  });

  useEffect(() => {
    openDialogs();

    return () => {
      DateTimePickerAndroid.dismiss("date").catch(crashReporter.reportError);
      DateTimePickerAndroid.dismiss("time").catch(crashReporter.reportError);
    };
  }, [crashReporter]);

  return null;
}
