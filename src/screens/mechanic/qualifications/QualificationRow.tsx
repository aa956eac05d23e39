import type { ReactElement } from "react";
import type { MechanicProfile, Qualification } from "../../../api/generated";
import { QUALIFICATION_TEXTS } from "../../../components/mechanic/mechanic-labels";
import {
  Column,
  Icon,
  IconTile,
  Row,
  StatusBadge,
  Text,
} from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { getQualificationStatus } from "./qualification-status";

interface QualificationRowProps {
  profile: MechanicProfile;
  qualification: Qualification;
  hasChevron?: boolean;
}

export function QualificationRow({
  profile,
  qualification,
  hasChevron,
}: QualificationRowProps): ReactElement {
  const { badge, detail } = getQualificationStatus(
    profile,
    qualification,
    useCurrentTime(),
  );

  return (
    <Row>
      <IconTile
        icon={badge ? "ribbon-outline" : "add"}
        tone={badge?.tone ?? "secondary"}
      />
      <Column gap="sm" align="flex-start" fill>
        <Column gap="xxs">
          <Text variant="bodyStrong">
            {QUALIFICATION_TEXTS[qualification].label}
          </Text>
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        </Column>
        {badge && <StatusBadge {...badge} />}
      </Column>
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="secondary" />
      )}
    </Row>
  );
}
