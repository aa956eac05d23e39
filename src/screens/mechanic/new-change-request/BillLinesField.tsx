import { Fragment, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { BillLine } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import {
  Card,
  Column,
  Divider,
  FieldMessage,
  Row,
  SectionLabel,
  StackingRow,
  Text,
  TextButton,
  Touchable,
} from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { spacing } from "../../../theme";
import { formatCents, formatDeduction } from "../../../utils/money";
import { BillLineSheet } from "./BillLineSheet";

interface BillLineRowProps {
  line: BillLine;
  isCredit: boolean;
  onPress: () => void;
}

function BillLineRow({
  line,
  isCredit,
  onPress,
}: BillLineRowProps): ReactElement {
  const amount = (isCredit ? formatDeduction : formatCents)(line.amountCents);

  return (
    <Touchable
      aria-label={`Edit ${line.description}, ${amount}`}
      onPress={onPress}
      style={styles.row}
    >
      <StackingRow trailing={<Text variant="bodyStrong">{amount}</Text>}>
        <Text>{line.description}</Text>
        {line.partNumber !== null && (
          <Text variant="small" color="secondary">
            P/N {line.partNumber}
          </Text>
        )}
      </StackingRow>
    </Touchable>
  );
}

interface BillLinesFieldProps {
  lines: BillLine[];
  isCredit: boolean;
  error: string | undefined;
  onChange: (lines: BillLine[]) => void;
}

export function BillLinesField({
  lines,
  isCredit,
  error,
  onChange,
}: BillLinesFieldProps): ReactElement {
  const { openSheet, sheetProps } = useSheet();
  const [editedLine, setEditedLine] = useState<BillLine>();

  function editLine(line: BillLine | undefined): void {
    setEditedLine(line);
    openSheet();
  }

  function saveLines(nextLines: BillLine[]): void {
    sheetProps.onClose();
    onChange(nextLines);
  }

  function saveLine(savedLine: BillLine): void {
    saveLines(
      editedLine
        ? lines.map((line) => (line === editedLine ? savedLine : line))
        : [...lines, savedLine],
    );
  }

  return (
    <Column gap="sm">
      <SectionLabel>
        {isCredit ? "Parts and freight to credit" : "Parts and freight"}
      </SectionLabel>
      <Card style={styles.card}>
        {lines.map((line, index) => (
          <Fragment key={index}>
            <BillLineRow
              line={line}
              isCredit={isCredit}
              onPress={() => editLine(line)}
            />
            <Divider />
          </Fragment>
        ))}
        <Row>
          <TextButton
            label="Add a line"
            icon="add"
            disabled={lines.length >= LIMITS.maxPartsLineCount}
            onPress={() => editLine(undefined)}
          />
        </Row>
      </Card>
      {error !== undefined && <FieldMessage error={error} />}
      <BillLineSheet
        {...sheetProps}
        line={editedLine}
        onSave={saveLine}
        onRemove={() => saveLines(lines.filter((line) => line !== editedLine))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  row: { justifyContent: "center", paddingVertical: spacing.sm },
});
