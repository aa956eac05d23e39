import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { formatQualifications } from "../../../../components/mechanic/mechanic-labels";
import { QualificationCheckboxes } from "../../../../components/mechanic/QualificationCheckboxes";
import { Button, ListRow, Sheet, Text } from "../../../../components/ui";
import { useSheet } from "../../../../hooks/useSheet";
import { CoverageBanner } from "../CoverageBanner";
import type { FormSectionProps } from "../post-job-schema";

export function RequirementsRow({
  form,
  values,
}: FormSectionProps): ReactElement {
  const { openSheet, sheetProps } = useSheet();
  const {
    field: { value: qualifications, onChange },
  } = useController({ control: form.control, name: "requiredQualifications" });

  return (
    <>
      <ListRow
        icon="ribbon-outline"
        title="Requirements"
        subtitle={formatQualifications(qualifications) || "Any verified A&P"}
        onPress={openSheet}
      />

      <Sheet {...sheetProps} title="Requirements">
        <Text color="secondary">
          Every mechanic is a verified A&P. Each extra requirement narrows who
          is alerted.
        </Text>
        <QualificationCheckboxes value={qualifications} onChange={onChange} />
        <CoverageBanner values={values} />
        <Button label="Done" onPress={sheetProps.onClose} />
      </Sheet>
    </>
  );
}
