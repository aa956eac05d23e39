import type { ReactElement } from "react";
import type { MechanicPublicProfile } from "../../../api/generated";
import { LEVEL_LABELS } from "../../../components/mechanic/mechanic-labels";
import { ProfileAvatar } from "../../../components/photo/ProfileAvatar";
import {
  Column,
  Divider,
  HighlightedCard,
  NameText,
  Row,
  Text,
} from "../../../components/ui";
import { formatCount, joinDetails } from "../../../utils/text";
import { parseTimestamp } from "../../../utils/time";

const AVATAR_SIZE = 52;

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

function describeBackground({
  experience,
  joinedAt,
  baseAirport,
}: MechanicPublicProfile): string {
  return joinDetails(
    experience?.certificatedYear
      ? `A&P since ${experience.certificatedYear}`
      : `Joined ${parseTimestamp(joinedAt).toFormat("LLL yyyy")}`,
    baseAirport && `based at ${baseAirport.displayCode}`,
  );
}

export function ProfileCard({
  mechanic,
}: {
  mechanic: MechanicPublicProfile;
}): ReactElement {
  const { displayName, profile } = mechanic;
  const { onTimeCount, promisedCount } = mechanic.onTimeRecord;

  return (
    <HighlightedCard>
      <Row>
        <ProfileAvatar
          name={displayName}
          photoKey={profile?.profilePhotoKey}
          size={AVATAR_SIZE}
        />
        <Column gap="xxs" fill>
          <NameText role="heading" variant="title">
            {displayName}
          </NameText>
          <Text variant="small" color="secondary">
            {profile ? describeBackground(mechanic) : "No longer on Rampside"}
          </Text>
        </Column>
      </Row>
      {profile && (
        <>
          <Divider />
          <Row justify="space-around" wrap>
            <Statistic
              value={profile.ratingAvg?.toFixed(2) ?? "New"}
              label={formatCount(profile.ratingCount, "review")}
            />
            {promisedCount > 0 && (
              <Statistic
                value={`${onTimeCount} of ${promisedCount}`}
                label="On time"
              />
            )}
            <Statistic
              value={LEVEL_LABELS[profile.level]}
              label={formatCount(profile.completedJobs, "job")}
            />
          </Row>
        </>
      )}
    </HighlightedCard>
  );
}
