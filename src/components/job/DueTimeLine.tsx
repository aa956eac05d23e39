import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Job } from "../../api/generated";
import { Icon, Row, Text } from "../ui";
import { formatJobEventTime } from "./job-labels";

/** When a scheduled job is needed. Renders nothing with no due time, or once the work is done. */
export function DueTimeLine({ job }: { job: Job }): ReactElement | null {
  const dueTime = formatJobEventTime("Needed by", job.dueAt, job);
  if (dueTime === null || job.doneAt !== null) {
    return null;
  }

  return (
    <Row gap="sm">
      <Icon name="calendar-outline" size={17} color="info" />
      <Text variant="smallStrong" style={styles.text}>
        {dueTime}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
