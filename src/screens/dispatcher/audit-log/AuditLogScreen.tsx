import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useAuditEvents } from "../../../api/audit-events";
import type { AuditEvent } from "../../../api/generated";
import { DrawerHeader, PagedList, Screen } from "../../../components/screen";
import {
  RowGroupItem,
  SkeletonRows,
  StateMessage,
} from "../../../components/ui";
import { joinDetails } from "../../../utils/text";
import { AuditEventRow } from "../common/AuditEventRow";

export function AuditLogScreen(): ReactElement {
  const navigation = useNavigation();
  const events = useAuditEvents();

  function openSubject({ jobId, mechanicId, operatorId }: AuditEvent): void {
    if (jobId !== null) {
      navigation.navigate("Job", { jobId });
    } else if (mechanicId !== null) {
      navigation.navigate("ApplicationReview", { mechanicId });
    } else if (operatorId !== null) {
      navigation.navigate("DispatchOperator", { operatorId });
    }
  }

  return (
    <Screen
      header={
        <DrawerHeader title="Audit log" subtitle="Every action and ID view" />
      }
    >
      <PagedList
        query={events}
        items={events.data}
        layout="rows"
        renderItem={({ item: event, index }) => (
          <RowGroupItem
            isFirst={index === 0}
            isLast={event === events.data?.at(-1)}
          >
            <AuditEventRow
              event={event}
              subject={joinDetails(
                event.mechanicName,
                event.job?.tailNumber,
                event.operatorName,
              )}
              onPress={() => openSubject(event)}
            />
          </RowGroupItem>
        )}
        keyExtractor={(event) => event.id}
        skeleton={<SkeletonRows rowCount={6} />}
        emptyState={
          <StateMessage
            icon="reader"
            tone="secondary"
            title="Nothing recorded yet"
            message="Every dispatch decision and every view of an ID is listed here, with who, when and why."
          />
        }
      />
    </Screen>
  );
}
