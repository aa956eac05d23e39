import type { ReactElement } from "react";
import type { MechanicProfile, Qualification } from "../../../../api/generated";
import { QualificationCheckboxes } from "../../../../components/mechanic/QualificationCheckboxes";
import {
  Card,
  Column,
  FieldMessage,
  SectionLabel,
} from "../../../../components/ui";

interface QualificationsFieldProps {
  profile: MechanicProfile;
  /** What was declared when the form opened. */
  initialValue: Qualification[];
  value: Qualification[];
  onChange: (value: Qualification[]) => void;
}

export function QualificationsField({
  profile,
  initialValue,
  value,
  onChange,
}: QualificationsFieldProps): ReactElement {
  function describeApproval(qualification: Qualification): string | undefined {
    const isChecked = value.includes(qualification);

    if (profile.approvedQualifications.includes(qualification)) {
      return isChecked
        ? "Approved by dispatch"
        : "Its approval ends when you save";
    }

    if (profile.pendingQualifications.includes(qualification)) {
      return isChecked ? "Under review" : "Withdrawn when you save";
    }

    if (initialValue.includes(qualification)) {
      return "No longer on your profile";
    }

    return isChecked ? "Sent for review when you save" : undefined;
  }

  return (
    <Column gap="sm">
      <SectionLabel>Qualifications</SectionLabel>
      <Card>
        <QualificationCheckboxes
          value={value}
          onChange={onChange}
          getDescription={describeApproval}
        />
      </Card>
      <FieldMessage hint="A qualification counts once dispatch approves it." />
    </Column>
  );
}
