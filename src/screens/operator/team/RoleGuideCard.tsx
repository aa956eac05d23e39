import type { ReactElement } from "react";
import { Card, Text } from "../../../components/ui";

const ROLE_SENTENCES = [
  ["Managers", "hire, approve changes, pay and run the team."],
  ["Crew", "ask for quotes, chat and meet the mechanic."],
  ["Billing", "pays and exports statements."],
];

export function RoleGuideCard(): ReactElement {
  return (
    <Card>
      {ROLE_SENTENCES.map(([subject, predicate]) => (
        <Text key={subject} variant="small" color="secondary">
          <Text variant="smallStrong">{subject}</Text> {predicate}
        </Text>
      ))}
    </Card>
  );
}
