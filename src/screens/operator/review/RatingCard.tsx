import type { ReactElement } from "react";
import type { MechanicSummary } from "../../../api/generated";
import { ProfileAvatar } from "../../../components/photo/ProfileAvatar";
import { StarPicker } from "../../../components/review/Stars";
import {
  Column,
  FieldMessage,
  HighlightedCard,
  Text,
} from "../../../components/ui";
import { useIsCompactWidth } from "../../../hooks/useIsCompactWidth";

const AVATAR_SIZE = 64;

/** Indexed by the number of stars. */
const RATING_LABELS = [
  "Tap a star to rate",
  "Poor",
  "Fair",
  "Good",
  "Very good",
  "Excellent",
];

interface RatingCardProps {
  mechanic: MechanicSummary;
  stars: number;
  error: string | undefined;
  onChange: (stars: number) => void;
}

export function RatingCard({
  mechanic,
  stars,
  error,
  onChange,
}: RatingCardProps): ReactElement {
  const isCompact = useIsCompactWidth();

  return (
    <Column gap="sm">
      <HighlightedCard>
        <Column align="center" gap="sm">
          <ProfileAvatar
            name={mechanic.displayName}
            photoKey={mechanic.profile?.profilePhotoKey}
            size={AVATAR_SIZE}
          />
          <Text
            role="heading"
            variant={isCompact ? "subheading" : "heading"}
            align="center"
          >
            How did {mechanic.displayName} do?
          </Text>
          <StarPicker stars={stars} onChange={onChange} />
          <Text
            variant="bodyStrong"
            color={stars > 0 ? "emphasis" : "secondary"}
          >
            {RATING_LABELS[stars]}
          </Text>
        </Column>
      </HighlightedCard>
      <FieldMessage error={error} />
    </Column>
  );
}
