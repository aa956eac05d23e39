import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useIsCompactWidth } from "../../hooks/useIsCompactWidth";
import { Column, Row } from "./layout";
import { ProgressBar } from "./ProgressBar";
import { Text } from "./Text";

interface StepProgressProps {
  labels: string[];
  currentIndex: number;
}

/** Labels every step or, where the labels do not fit, only the current one. */
export function StepProgress({
  labels,
  currentIndex,
}: StepProgressProps): ReactElement {
  const isCompact = useIsCompactWidth();
  const description = `Step ${currentIndex + 1} of ${labels.length}: ${labels[currentIndex]}`;

  // Steps are equally wide, except that a long label takes the width that it needs.
  const minWidth = `${85 / labels.length}%` as const;

  return (
    <Column accessible role="progressbar" aria-label={description} gap="xs">
      <Row gap="xs">
        {labels.map((label, index) => (
          <Column key={label} style={[styles.step, { minWidth }]}>
            <ProgressBar fraction={index <= currentIndex ? 1 : 0} />
            {!isCompact && (
              <Text
                variant={index === currentIndex ? "captionStrong" : "caption"}
                color={index === currentIndex ? "primary" : "secondary"}
              >
                {label}
              </Text>
            )}
          </Column>
        ))}
      </Row>
      {isCompact && <Text variant="captionStrong">{description}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({ step: { flexGrow: 1, gap: 6 } });
