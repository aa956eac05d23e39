import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { applyOpacity, colors, radii, spacing } from "../../theme";
import { Icon } from "./Icon";
import { Column } from "./layout";
import { ListRow, type ListRowContent } from "./ListRow";
import { useScrollIntoView } from "./scroll-into-view";
import { Touchable } from "./Touchable";

interface OptionCardProps extends ListRowContent {
  isSelected: boolean;
  onSelect: () => void;
  /** Shown inside the card while it is selected. */
  children?: ReactNode;
}

/** One choice of a radio group. */
export function OptionCard({
  isSelected,
  onSelect,
  children,
  ...content
}: OptionCardProps): ReactElement {
  const { viewRef, scrollIntoView } = useScrollIntoView();

  function selectOption(): void {
    onSelect();
    scrollIntoView();
  }

  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="secondary" />
  );

  return (
    <View
      ref={viewRef}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={selectOption}
        style={styles.control}
      >
        <ListRow {...content} trailing={indicator} />
      </Touchable>
      {isSelected && children ? (
        <Column gap="sm" style={styles.details}>
          {children}
        </Column>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selectedCard: {
    borderColor: colors.accentFill,
    backgroundColor: applyOpacity(colors.accentFill, 0.08),
  },
  control: { paddingHorizontal: 14, paddingVertical: spacing.md },
  details: { paddingHorizontal: 14, paddingBottom: 14 },
});
