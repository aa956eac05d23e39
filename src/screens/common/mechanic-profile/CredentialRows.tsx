import type { ReactElement } from "react";
import type { MechanicPublicProfile } from "../../../api/generated";
import { formatAirportTitle } from "../../../components/job/job-labels";
import { QUALIFICATION_TEXTS } from "../../../components/mechanic/mechanic-labels";
import { ListRow, RowGroup } from "../../../components/ui";

export function CredentialRows({
  mechanic,
}: {
  mechanic: MechanicPublicProfile;
}): ReactElement {
  return (
    <RowGroup>
      {mechanic.profile?.isVerified ? (
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title="Verified A&P mechanic"
          subtitle="ID and certificate checked by dispatch"
        />
      ) : (
        <ListRow
          icon="shield-outline"
          title="Not verified at present"
          subtitle="This mechanic cannot take new jobs"
        />
      )}
      {mechanic.approvedQualifications.map((qualification) => (
        <ListRow
          key={qualification}
          icon="ribbon-outline"
          tone="emphasis"
          title={QUALIFICATION_TEXTS[qualification].label}
          subtitle={QUALIFICATION_TEXTS[qualification].description}
        />
      ))}
      {mechanic.baseAirport && (
        <ListRow
          icon="location"
          tone="info"
          title={formatAirportTitle(mechanic.baseAirport)}
          subtitle="Base airport"
        />
      )}
    </RowGroup>
  );
}
