import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { BoardGroup } from "../../../api/dispatch-jobs";
import type { BoardCounts } from "../../../api/generated";
import { Row, Text, Touchable } from "../../../components/ui";
import { useIsCompactWidth } from "../../../hooks/useIsCompactWidth";
import {
  colors,
  getToneStyle,
  radii,
  spacing,
  type TextColor,
} from "../../../theme";

interface CountTileProps {
  label: string;
  count: number;
  countColor?: TextColor;
  /** Makes the tile a filter. */
  isSelected?: boolean;
  onPress: () => void;
}

function CountTile({
  label,
  count,
  countColor,
  isSelected,
  onPress,
}: CountTileProps): ReactElement {
  const isCompact = useIsCompactWidth();

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-label={`${label}: ${count}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        !isCompact && styles.equalTile,
        isSelected && styles.selectedTile,
      ]}
    >
      <Text variant="subheading" color={isSelected ? "accent" : countColor}>
        {count.toLocaleString("en-US")}
      </Text>
      <Text variant="small" color={isSelected ? "primary" : "secondary"}>
        {label}
      </Text>
    </Touchable>
  );
}

interface BoardCountTilesProps {
  counts: BoardCounts;
  group: BoardGroup;
  onSelectGroup: (group: BoardGroup) => void;
}

export function BoardCountTiles({
  counts,
  group,
  onSelectGroup,
}: BoardCountTilesProps): ReactElement {
  const navigation = useNavigation();

  function toggleGroup(tileGroup: BoardGroup): void {
    onSelectGroup(tileGroup === group ? "attention" : tileGroup);
  }

  return (
    <Row gap="sm" align="stretch" wrap>
      <CountTile
        label="Unfilled"
        count={counts.unfilled}
        isSelected={group === "unfilled"}
        onPress={() => toggleGroup("unfilled")}
      />
      <CountTile
        label="In progress"
        count={counts.inProgress}
        isSelected={group === "in_progress"}
        onPress={() => toggleGroup("in_progress")}
      />
      <CountTile
        label="To review"
        count={counts.toReview}
        countColor={counts.toReview > 0 ? "emphasis" : "primary"}
        onPress={() => navigation.navigate("Drawer", { screen: "Queue" })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: "29%",
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  equalTile: { flexBasis: 0 },
  selectedTile: { ...getToneStyle("accent"), borderColor: colors.accentFill },
});
