import type { ReactElement } from "react";
import type { MechanicPublicProfile } from "../../../api/generated";
import { LEVEL_LABELS } from "../../../components/mechanic/mechanic-labels";
import { ProfileAvatar } from "../../../components/photo/ProfileAvatar";
import {
  Column,
  Divider,
  HighlightedCard,
  Row,
  Text,
} from "../../../components/ui";
import { formatCount } from "../../../utils/text";
import { parseTimestamp } from "../../../utils/time";

const AVATAR_SIZE = 64;

function Statistic({
  value,
  label,
}: {
  value: string;
  label: string;
}): ReactElement {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      gap="xxs"
      align="center"
    >
      <Text variant="subheading" color="emphasis">
        {value}
      </Text>
      <Text variant="small" color="secondary">
        {label}
      </Text>
    </Column>
  );
}

export function ProfileCard({
  mechanic,
}: {
  mechanic: MechanicPublicProfile;
}): ReactElement {
  const { displayName, profile, joinedAt } = mechanic;

  return (
    <HighlightedCard>
      <Row>
        <ProfileAvatar
          name={displayName}
          photoKey={profile?.profilePhotoKey}
          size={AVATAR_SIZE}
        />
        <Column gap="xxs" fill>
          <Text role="heading" variant="title">
            {displayName}
          </Text>
          <Text variant="small" color="secondary">
            {profile
              ? `On Rampside since ${parseTimestamp(joinedAt).toFormat("LLL yyyy")}`
              : "No longer on Rampside"}
          </Text>
        </Column>
      </Row>
      {profile && (
        <>
          <Divider />
          <Row justify="space-around" wrap>
            <Statistic value={LEVEL_LABELS[profile.level]} label="Level" />
            <Statistic
              value={
                profile.ratingAvg === null
                  ? "New"
                  : `${profile.ratingAvg.toFixed(2)} / 5`
              }
              label={formatCount(profile.ratingCount, "review")}
            />
            <Statistic
              value={profile.completedJobs.toLocaleString("en-US")}
              label="Jobs done"
            />
          </Row>
        </>
      )}
    </HighlightedCard>
  );
}
