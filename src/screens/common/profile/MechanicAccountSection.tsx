import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { MechanicProfile, MechanicStatus } from "../../../api/generated";
import { useMechanicProfile } from "../../../api/mechanic-profile";
import {
  formatQualifications,
  LEVEL_LABELS,
} from "../../../components/mechanic/mechanic-labels";
import { QueryFallback } from "../../../components/screen";
import {
  ListRow,
  RowGroup,
  SectionLabel,
  SkeletonRows,
  type StatusBadgeProps,
} from "../../../components/ui";
import { joinDetails } from "../../../utils/text";
import { AccountCard } from "./AccountCard";
import { useCurrentUser } from "../../../session/current-user";

const VERIFICATION_BADGES: Record<MechanicStatus, StatusBadgeProps> = {
  pending: { label: "Under review", tone: "emphasis" },
  approved: { label: "Verified", tone: "success", icon: "shield-checkmark" },
  rejected: { label: "Not approved", tone: "danger" },
  suspended: { label: "Suspended", tone: "danger" },
};

function MechanicLinks({
  profile,
}: {
  profile: MechanicProfile | null;
}): ReactElement {
  const { isPaymentDirect } = useCurrentUser();
  const navigation = useNavigation();

  if (profile === null) {
    return (
      <RowGroup>
        <ListRow
          icon="shield-checkmark-outline"
          tone="accent"
          title="Get verified"
          subtitle="Apply to start taking jobs"
          onPress={() => navigation.navigate("Onboarding")}
        />
      </RowGroup>
    );
  }

  return (
    <RowGroup>
      <ListRow
        icon="person-circle-outline"
        tone="info"
        title="Public profile"
        subtitle="What operators see"
        onPress={() =>
          navigation.navigate("MechanicProfile", { mechanicId: profile.userId })
        }
      />
      <ListRow
        icon="construct-outline"
        tone="accent"
        title="Experience"
        subtitle={
          profile.aircraftTypes.join(", ") || "Add the aircraft you know"
        }
        onPress={() => navigation.navigate("Experience")}
      />
      <ListRow
        icon="document-text-outline"
        tone="info"
        title="Qualifications"
        subtitle={
          formatQualifications(profile.approvedQualifications) ||
          "Documents and insurance"
        }
        onPress={() => navigation.navigate("Qualifications")}
      />
      <ListRow
        icon="ribbon-outline"
        tone="emphasis"
        title="Level"
        subtitle={joinDetails(
          LEVEL_LABELS[profile.level],
          !isPaymentDirect && `${profile.feePercent}% fee`,
        )}
        onPress={() => navigation.navigate("Levels")}
      />
      {!isPaymentDirect && (
        <ListRow
          icon="wallet-outline"
          tone="success"
          title="Payout account"
          subtitle={profile.hasPayoutAccount ? "Connected" : "Not set up yet"}
          onPress={() => navigation.navigate("PayoutAccount")}
        />
      )}
    </RowGroup>
  );
}

export function MechanicAccountSection(): ReactElement {
  const profileQuery = useMechanicProfile();
  const profile = profileQuery.data;

  return (
    <>
      <AccountCard
        photoKey={profile?.profilePhotoKey}
        badge={profile && VERIFICATION_BADGES[profile.status]}
      />
      <SectionLabel>Your work</SectionLabel>
      {profile === undefined ? (
        <QueryFallback query={profileQuery} skeleton={<SkeletonRows />} />
      ) : (
        <MechanicLinks profile={profile} />
      )}
    </>
  );
}
