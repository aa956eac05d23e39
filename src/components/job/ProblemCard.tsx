import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Job } from "../../api/generated";
import { spacing } from "../../theme";
import { formatAirportDateTime } from "../../utils/time";
import { formatQualifications } from "../mechanic/mechanic-labels";
import { PhotoThumbnails } from "../photo/PhotoThumbnails";
import {
  Card,
  Column,
  Divider,
  Row,
  SectionLabel,
  Text,
  TextButton,
  ValueRow,
} from "../ui";

export function ProblemCard({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const hasRequirements = job.requiredQualifications.length > 0;

  return (
    <Card>
      <Column gap="sm">
        <Row justify="space-between">
          <SectionLabel>Problem</SectionLabel>
          {job.allowedActions.includes("edit") && (
            <View style={styles.editButton}>
              <TextButton
                label="Edit"
                justify="flex-end"
                accessibilityLabel="Edit job"
                onPress={() =>
                  navigation.navigate("EditJob", { jobId: job.id })
                }
              />
            </View>
          )}
        </Row>
        <Text selectable>{job.problem}</Text>
      </Column>
      <PhotoThumbnails photoKeys={job.photoKeys} />
      {(job.dueAt !== null || hasRequirements) && <Divider />}
      {job.dueAt !== null && (
        <ValueRow
          label="Due"
          value={formatAirportDateTime(job.dueAt, job.airport.timeZone)}
        />
      )}
      {hasRequirements && (
        <ValueRow
          label="Requires"
          value={formatQualifications(job.requiredQualifications)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the label beside it.
  editButton: { marginVertical: -spacing.md },
});
