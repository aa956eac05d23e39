import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useDispatchOperator } from "../../../api/dispatch-operators";
import { JOB_STATUS_APPEARANCE } from "../../../components/job/job-labels";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import {
  Banner,
  Card,
  ListRow,
  RowGroup,
  SectionLabel,
  SkeletonCard,
  SkeletonRows,
  StatusBadge,
  ValueRow,
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { joinDetails } from "../../../utils/text";
import { formatDate } from "../../../utils/time";
import { AuditEventRow } from "../common/AuditEventRow";
import { ContactDetails } from "../common/ContactDetails";
import { OperatorDecisionFooter } from "./OperatorDecisionFooter";

export function DispatchOperatorScreen({
  route,
}: ScreenProps<"DispatchOperator">): ReactElement {
  const navigation = useNavigation();
  const operatorQuery = useDispatchOperator(route.params.operatorId);
  const operator = operatorQuery.data;

  if (!operator) {
    return (
      <QueryFallbackScreen
        header={<ScreenHeader title="Operator" />}
        query={operatorQuery}
        skeleton={
          <>
            <SkeletonCard lineCount={4} />
            <SkeletonRows rowCount={2} />
          </>
        }
      />
    );
  }

  const isDeleted = operator.email === null;

  return (
    <Screen
      header={
        <ScreenHeader
          title={operator.name}
          subtitle={`Joined ${formatDate(operator.createdAt)}`}
        />
      }
      footer={
        !isDeleted && (
          <OperatorDecisionFooter key={operator.id} operator={operator} />
        )
      }
    >
      <ScrollContent onRefresh={operatorQuery.refetch}>
        {operator.suspendReason !== null && (
          <Banner
            tone="danger"
            icon="ban-outline"
            title="Suspended from posting and hiring"
          >
            {operator.suspendReason}
          </Banner>
        )}

        <Card>
          <SectionLabel>Account</SectionLabel>
          <ValueRow label="Jobs paid" value={String(operator.paidJobCount)} />
          <ContactDetails
            party="operator"
            email={operator.email}
            phone={operator.phone}
          />
        </Card>

        {operator.activeJobs.length > 0 && (
          <>
            <SectionLabel>Active jobs</SectionLabel>
            <RowGroup>
              {operator.activeJobs.map((job) => (
                <ListRow
                  key={job.id}
                  title={joinDetails(job.tailNumber, job.airportCode)}
                  detail={
                    <StatusBadge {...JOB_STATUS_APPEARANCE[job.status]} />
                  }
                  onPress={() => navigation.navigate("Job", { jobId: job.id })}
                />
              ))}
            </RowGroup>
          </>
        )}

        {operator.decisions.length > 0 && (
          <>
            <SectionLabel>Earlier decisions</SectionLabel>
            <RowGroup>
              {operator.decisions.map((event) => (
                <AuditEventRow key={event.id} event={event} />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
