import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { MechanicSummary } from "../../api/generated";
import { formatCount, joinDetails } from "../../utils/text";
import { ProfileAvatar } from "../photo/ProfileAvatar";
import { Column, Icon, NameText, Row, Text } from "../ui";
import { LEVEL_LABELS } from "./mechanic-labels";

/** A mechanic's photo, name, verified badge, rating and level. */
export function MechanicIdentity({
  mechanic,
  trailing,
}: {
  mechanic: MechanicSummary;
  trailing?: ReactNode;
}): ReactElement {
  const { displayName, profile } = mechanic;

  return (
    <Row>
      <ProfileAvatar name={displayName} photoKey={profile?.profilePhotoKey} />
      <Column gap="none" fill>
        <Row gap="xs">
          <NameText
            variant="bodyStrong"
            numberOfLines={2}
            style={styles.shrinkableText}
          >
            {displayName}
          </NameText>
          {profile?.isVerified && (
            <View accessible role="img" aria-label="Verified">
              <Icon name="shield-checkmark" size={16} color="success" />
            </View>
          )}
        </Row>
        {profile && (
          <Text variant="small" color="secondary">
            {profile.ratingAvg !== null && (
              <>
                <Icon name="star" size={13} color="emphasis" />{" "}
              </>
            )}
            {joinDetails(
              profile.ratingAvg?.toFixed(2),
              LEVEL_LABELS[profile.level],
              profile.completedJobs === 0
                ? "New"
                : formatCount(profile.completedJobs, "job"),
            )}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkableText: { flexShrink: 1, minWidth: 0 },
});
