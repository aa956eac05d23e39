import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import {
  formatArrivalTime,
  hasArrivalPassed,
} from "../../../components/job/arrival-time";
import { Banner, StackingRow, Text, TextButton } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useSheet } from "../../../hooks/useSheet";
import { ArrivalSheet } from "./ArrivalSheet";

interface ArrivalRowProps {
  job: Job;
  /** Null for a job that has no promised arrival. */
  etaAt: string | null;
  onChange: (etaAt: string) => unknown;
}

/** The mechanic's arrival time, with Change. Once a promised time has passed, it asks for a new one. */
export function ArrivalRow({
  job,
  etaAt,
  onChange,
}: ArrivalRowProps): ReactElement {
  const nowMs = useCurrentTime();
  const { openSheet, sheetProps } = useSheet();

  const time = etaAt && formatArrivalTime(etaAt, job.airport.timeZone, nowMs);
  const isLate = job.etaAt !== null && hasArrivalPassed(job.etaAt, nowMs);

  return (
    <>
      {isLate ? (
        <Banner
          tone="emphasis"
          icon="alarm-outline"
          title="Running late?"
          action={{ label: "New time", onPress: openSheet }}
        >
          The operator expected you by {time}.
        </Banner>
      ) : (
        <StackingRow
          trailing={
            <TextButton
              label={time ? "Change" : "Add"}
              accessibilityLabel={
                time ? "Change arrival time" : "Add arrival time"
              }
              onPress={openSheet}
            />
          }
        >
          <Text color="secondary">
            {time ? `Arrive by ${time}` : "No arrival time yet"}
          </Text>
        </StackingRow>
      )}
      <ArrivalSheet
        {...sheetProps}
        job={job}
        etaAt={isLate ? null : etaAt}
        onSubmit={onChange}
      />
    </>
  );
}
