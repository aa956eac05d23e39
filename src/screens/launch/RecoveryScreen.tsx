import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Screen, ScrollContent } from "../../components/screen";
import { Button, StateMessage, Wordmark } from "../../components/ui";
import { spacing } from "../../theme";

interface RecoveryScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onRecover: () => void;
}

/** Reports a failure outside the navigator. */
export function RecoveryScreen({
  title,
  message,
  actionLabel,
  onRecover,
}: RecoveryScreenProps): ReactElement {
  return (
    <Screen
      header={
        <View style={styles.header}>
          <Wordmark />
        </View>
      }
      footer={<Button label={actionLabel} onPress={onRecover} />}
    >
      <ScrollContent>
        <StateMessage
          icon="warning-outline"
          tone="danger"
          title={title}
          message={message}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.lg } });
