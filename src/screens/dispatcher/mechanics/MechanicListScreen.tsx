import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useMechanicList } from "../../../api/dispatch-mechanics";
import type { MechanicListItem, MechanicStatus } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import { LEVEL_LABELS } from "../../../components/mechanic/mechanic-labels";
import { DrawerHeader, PagedList, Screen } from "../../../components/screen";
import {
  Button,
  ChoiceChips,
  SkeletonCard,
  StateMessage,
} from "../../../components/ui";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { spacing } from "../../../theme";
import { formatCount, joinDetails } from "../../../utils/text";
import { formatDate } from "../../../utils/time";
import { MECHANIC_STATUS_APPEARANCE } from "../common/mechanic-status";
import { MechanicCard } from "../common/MechanicCard";
import { SearchField } from "../common/SearchField";

const STATUSES: MechanicStatus[] = [
  "approved",
  "pending",
  "suspended",
  "rejected",
];

const STATUS_CHOICES = [
  { value: undefined, label: "All" },
  ...STATUSES.map((status) => ({
    value: status,
    label: MECHANIC_STATUS_APPEARANCE[status].label,
  })),
];

function describeMechanic(mechanic: MechanicListItem): string {
  if (mechanic.status === "pending" || mechanic.status === "rejected") {
    return `Applied ${formatDate(mechanic.appliedAt)}`;
  }

  return joinDetails(
    mechanic.onDuty && "On duty",
    LEVEL_LABELS[mechanic.level],
    formatCount(mechanic.completedJobs, "job"),
  );
}

function renderMechanic({ item }: { item: MechanicListItem }): ReactElement {
  return (
    <MechanicCard
      mechanic={item}
      badge={MECHANIC_STATUS_APPEARANCE[item.status]}
      detail={describeMechanic(item)}
    />
  );
}

export function MechanicListScreen(): ReactElement {
  const [searchText, setSearchText] = useState("");
  const [status, setStatus] = useState<MechanicStatus>();
  const search = useDebouncedValue(searchText.trim());
  const mechanics = useMechanicList({ status, search });

  function clearFilters(): void {
    setSearchText("");
    setStatus(undefined);
  }

  const emptyState =
    search === "" && status === undefined ? (
      <StateMessage
        icon="people"
        title="No mechanics yet"
        message="Mechanics appear here as soon as they apply."
      />
    ) : (
      <StateMessage
        icon="search"
        tone="secondary"
        title="No mechanics found"
        message="Try another status, or the start of a name, email, certificate number or base airport."
      >
        <Button
          label="Show everyone"
          variant="secondary"
          onPress={clearFilters}
        />
      </StateMessage>
    );

  return (
    <Screen header={<DrawerHeader title="Mechanics" subtitle="Newest first" />}>
      <SearchField
        label="Search mechanics"
        placeholder="Name, certificate or base"
        autoCapitalize="none"
        maxLength={LIMITS.nameLength.max}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={mechanics}
        items={mechanics.data}
        layout="cards"
        header={
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.filterScroller}
            contentContainerStyle={styles.filters}
          >
            <ChoiceChips
              accessibilityLabel="Status"
              choices={STATUS_CHOICES}
              selectedValue={status}
              onSelect={setStatus}
            />
          </ScrollView>
        }
        renderItem={renderMechanic}
        keyExtractor={(mechanic) => mechanic.userId}
        skeleton={
          <>
            <SkeletonCard />
            <SkeletonCard />
          </>
        }
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterScroller: { marginHorizontal: -spacing.lg },
  filters: { paddingHorizontal: spacing.lg },
});
