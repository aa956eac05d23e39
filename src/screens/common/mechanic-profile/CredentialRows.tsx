import type { ReactElement } from "react";
import type { MechanicPublicProfile } from "../../../api/generated";
import { formatValidity } from "../../../components/mechanic/document-dates";
import { findDocument } from "../../../components/mechanic/document-schema";
import { QUALIFICATION_TEXTS } from "../../../components/mechanic/mechanic-labels";
import { ListRow, RowGroup } from "../../../components/ui";
import { parseTimestamp } from "../../../utils/time";

export function CredentialRows({
  mechanic,
}: {
  mechanic: MechanicPublicProfile;
}): ReactElement {
  const { verifiedAt, qualificationExpiries } = mechanic;

  return (
    <RowGroup>
      {mechanic.profile?.isVerified ? (
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title="Verified A&P mechanic"
          subtitle={`ID and certificate checked ${verifiedAt ? parseTimestamp(verifiedAt).toFormat("LLL yyyy") : "by dispatch"}`}
        />
      ) : (
        <ListRow
          icon="shield-outline"
          title="Not verified at present"
          subtitle="This mechanic cannot take new jobs"
        />
      )}
      {mechanic.approvedQualifications.map((qualification) => {
        const expiry = findDocument(qualificationExpiries, qualification);

        return (
          <ListRow
            key={qualification}
            icon="ribbon-outline"
            tone="emphasis"
            title={QUALIFICATION_TEXTS[qualification].label}
            subtitle={
              expiry
                ? formatValidity(expiry.expiresOn)
                : "Approved by dispatch, no document on file"
            }
          />
        );
      })}
    </RowGroup>
  );
}
