import type { ReactElement } from "react";
import type { Qualification } from "../../api/generated";
import { CheckboxRow, Column } from "../ui";
import { QUALIFICATION_TEXTS, QUALIFICATIONS } from "./mechanic-labels";

interface QualificationCheckboxesProps {
  value: Qualification[];
  onChange: (value: Qualification[]) => void;
}

export function QualificationCheckboxes({
  value,
  onChange,
}: QualificationCheckboxesProps): ReactElement {
  return (
    <Column gap="sm">
      {QUALIFICATIONS.map((qualification) => (
        <CheckboxRow
          key={qualification}
          label={QUALIFICATION_TEXTS[qualification].label}
          description={QUALIFICATION_TEXTS[qualification].description}
          isChecked={value.includes(qualification)}
          onChange={(isChecked) =>
            onChange(
              isChecked
                ? [...value, qualification]
                : value.filter((other) => other !== qualification),
            )
          }
        />
      ))}
    </Column>
  );
}
