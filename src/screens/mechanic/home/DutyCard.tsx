import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { MechanicProfile } from "../../../api/generated";
import { useUpdateMechanicProfile } from "../../../api/mechanic-profile";
import { LEVEL_LABELS } from "../../../components/mechanic/mechanic-labels";
import { RequestErrorBanner } from "../../../components/screen";
import {
  Card,
  Column,
  Divider,
  HighlightedCard,
  Icon,
  Row,
  StatusBadge,
  Text,
  ToggleRow,
  Touchable,
} from "../../../components/ui";
import { LEVEL_ICONS } from "../common/level-labels";
import { LevelProgressMeters } from "../common/LevelProgressMeters";
import { useCurrentUser } from "../../../session/current-user";

const ON_DUTY_CONTENT = {
  icon: "radio-outline",
  tone: "accent",
  title: "On duty",
  subtitle: "You are alerted to new jobs",
} as const;

const OFF_DUTY_CONTENT = {
  icon: "moon-outline",
  tone: "secondary",
  title: "Off duty",
  subtitle: "Switch on to get job alerts",
} as const;

interface DutyCardProps {
  profile: MechanicProfile;
  isHighlighted: boolean;
}

export function DutyCard({
  profile,
  isHighlighted,
}: DutyCardProps): ReactElement {
  const { isPaymentDirect } = useCurrentUser();
  const navigation = useNavigation();
  const updateProfile = useUpdateMechanicProfile();
  const Surface = isHighlighted ? HighlightedCard : Card;

  return (
    <Surface>
      <ToggleRow
        {...(profile.onDuty ? ON_DUTY_CONTENT : OFF_DUTY_CONTENT)}
        isOn={profile.onDuty}
        isBusy={updateProfile.isPending}
        onChange={(onDuty) => updateProfile.mutate({ onDuty })}
      />
      {updateProfile.isError && (
        <RequestErrorBanner
          error={updateProfile.error}
          onRetry={() => updateProfile.mutate(updateProfile.variables)}
        />
      )}
      <Divider />
      <Touchable
        accessibilityHint="Opens Levels"
        onPress={() => navigation.navigate("Levels")}
      >
        <Column>
          <Row gap="sm">
            <StatusBadge
              label={LEVEL_LABELS[profile.level]}
              icon={LEVEL_ICONS[profile.level]}
              tone="accent"
            />
            <Column fill>
              <Text variant="small" color="secondary">
                {isPaymentDirect ? "No fee" : `${profile.feePercent}% fee`}
              </Text>
            </Column>
            <Icon name="chevron-forward" size={18} color="secondary" />
          </Row>
          <LevelProgressMeters profile={profile} />
        </Column>
      </Touchable>
    </Surface>
  );
}
