import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { DispatchJob } from "../../../api/generated";
import { MechanicIdentity } from "../../../components/mechanic/MechanicIdentity";
import {
  Avatar,
  Card,
  CardInset,
  Icon,
  ListRow,
  SectionLabel,
  Text,
  Touchable,
} from "../../../components/ui";
import { describeAlertReach } from "../common/attention";
import { ContactDetails } from "../common/ContactDetails";

export function OperatorContactCard({
  job,
}: {
  job: DispatchJob;
}): ReactElement {
  const navigation = useNavigation();
  const { email, phone } = job.operatorContact;

  return (
    <Card>
      <SectionLabel>Operator</SectionLabel>
      <ListRow
        leading={<Avatar name={job.operatorName} />}
        title={job.operatorName}
        subtitle={
          job.contactName ? `At the aircraft: ${job.contactName}` : undefined
        }
        onPress={() =>
          navigation.navigate("DispatchOperator", {
            operatorId: job.operatorId,
          })
        }
      />
      {job.accessNote !== null && (
        <CardInset>
          <Text variant="label" color="secondary">
            Access
          </Text>
          <Text>{job.accessNote}</Text>
        </CardInset>
      )}
      <ContactDetails
        party="operator"
        email={email}
        phone={job.contactPhone ?? phone}
      />
    </Card>
  );
}

export function MechanicContactCard({
  job,
}: {
  job: DispatchJob;
}): ReactElement {
  const navigation = useNavigation();
  const { mechanic, mechanicContact } = job;

  if (mechanic === null || mechanicContact === null) {
    return (
      <Card>
        <SectionLabel>Mechanic</SectionLabel>
        <ListRow
          icon="radio-outline"
          title="Nobody hired"
          subtitle={describeAlertReach(job)}
        />
      </Card>
    );
  }

  return (
    <Card>
      <SectionLabel>Mechanic</SectionLabel>
      {mechanic.profile === null ? (
        <MechanicIdentity mechanic={mechanic} />
      ) : (
        <Touchable
          onPress={() =>
            navigation.navigate("ApplicationReview", {
              mechanicId: mechanic.id,
            })
          }
        >
          <MechanicIdentity
            mechanic={mechanic}
            trailing={
              <Icon name="chevron-forward" size={18} color="secondary" />
            }
          />
        </Touchable>
      )}
      <ContactDetails
        party="mechanic"
        email={mechanicContact.email}
        phone={mechanicContact.phone}
      />
    </Card>
  );
}
