import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import {
  useOperatorList,
  type OperatorStatus,
} from "../../../api/dispatch-operators";
import type { OperatorListItem } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import { DrawerHeader, PagedList, Screen } from "../../../components/screen";
import {
  Avatar,
  Button,
  Card,
  ChoiceChips,
  Icon,
  ListRow,
  Row,
  SkeletonRows,
  StateMessage,
  StatusBadge,
} from "../../../components/ui";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { MECHANIC_STATUS_APPEARANCE } from "../common/mechanic-status";
import { SearchField } from "../common/SearchField";

const STATUS_CHOICES: { value: OperatorStatus | undefined; label: string }[] = [
  { value: undefined, label: "All" },
  { value: "active", label: "Active" },
  { value: "suspended", label: "Suspended" },
];

function OperatorCard({
  operator,
}: {
  operator: OperatorListItem;
}): ReactElement {
  const navigation = useNavigation();

  return (
    <Card
      onPress={() =>
        navigation.navigate("DispatchOperator", { operatorId: operator.id })
      }
    >
      <ListRow
        leading={<Avatar name={operator.name} />}
        title={operator.name}
        subtitle={operator.email ?? undefined}
        isSubtitleOneLine
        trailing={<Icon name="chevron-forward" size={18} color="secondary" />}
      />
      {operator.suspendReason !== null && (
        <Row>
          <StatusBadge {...MECHANIC_STATUS_APPEARANCE.suspended} />
        </Row>
      )}
    </Card>
  );
}

export function OperatorListScreen(): ReactElement {
  const [searchText, setSearchText] = useState("");
  const [status, setStatus] = useState<OperatorStatus>();
  const search = useDebouncedValue(searchText.trim());
  const operators = useOperatorList({ status, search });

  function clearFilters(): void {
    setSearchText("");
    setStatus(undefined);
  }

  const emptyState =
    search === "" && status === undefined ? (
      <StateMessage
        icon="business"
        title="No operators yet"
        message="Operators appear here as soon as they sign up."
      />
    ) : (
      <StateMessage
        icon="search"
        tone="secondary"
        title="No operators found"
        message="Try the start of a name or email address, or a whole tail number."
      >
        <Button
          label="Show everyone"
          variant="secondary"
          onPress={clearFilters}
        />
      </StateMessage>
    );

  return (
    <Screen header={<DrawerHeader title="Operators" subtitle="Newest first" />}>
      <SearchField
        label="Search operators"
        placeholder="Name, email or tail number"
        autoCapitalize="none"
        maxLength={LIMITS.nameLength.max}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={operators}
        items={operators.data}
        layout="cards"
        header={
          <ChoiceChips
            accessibilityLabel="Status"
            choices={STATUS_CHOICES}
            selectedValue={status}
            onSelect={setStatus}
          />
        }
        renderItem={({ item }) => <OperatorCard operator={item} />}
        keyExtractor={(operator) => operator.id}
        skeleton={<SkeletonRows rowCount={4} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
