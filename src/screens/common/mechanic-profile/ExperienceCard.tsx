import type { ReactElement } from "react";
import type { MechanicExperience } from "../../../api/generated";
import { TypeBadges } from "../../../components/mechanic/TypeBadges";
import { Card, Text } from "../../../components/ui";

export function ExperienceCard({
  experience,
}: {
  experience: MechanicExperience;
}): ReactElement | null {
  const { description, aircraftTypes, engineTypes } = experience;
  const types = [...aircraftTypes, ...engineTypes];

  if (description === null && types.length === 0) {
    return null;
  }

  return (
    <Card>
      {description !== null && <Text>{description}</Text>}
      <TypeBadges types={types} />
    </Card>
  );
}
