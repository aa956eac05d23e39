import {
  useImperativeHandle,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { StyleSheet } from "react-native";
import type { Airport } from "../../api/generated";
import { textColors } from "../../theme";
import {
  Card,
  ChoiceChips,
  Column,
  FieldMessage,
  Icon,
  ListRow,
  ModalWindow,
  SectionLabel,
  Text,
} from "../ui";
import { AirportCard } from "./AirportCard";
import { AirportSearch } from "./AirportSearch";

interface AirportFieldProps {
  /** Focusing the field, as a form does with its first invalid one, opens the search. */
  ref?: Ref<{ focus: () => void }>;
  label?: string;
  value: Airport | null;
  onChange: (airport: Airport) => void;
  /** Offered under the empty field, and in the search before anything is typed. */
  recentAirports?: Airport[];
  error?: string;
  /** Shown inside the card of the selected airport. */
  children?: ReactNode;
}

export function AirportField({
  ref,
  label = "Airport",
  value,
  onChange,
  recentAirports = [],
  error,
  children,
}: AirportFieldProps): ReactElement {
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  useImperativeHandle(ref, () => ({ focus: () => setIsSearchOpen(true) }));

  function selectAirport(airport: Airport): void {
    setIsSearchOpen(false);
    onChange(airport);
  }

  return (
    <Column gap="sm">
      <SectionLabel>{label}</SectionLabel>
      {value ? (
        <AirportCard
          airport={value}
          onChangePress={() => setIsSearchOpen(true)}
        >
          {children}
        </AirportCard>
      ) : (
        <Card
          onPress={() => setIsSearchOpen(true)}
          style={error !== undefined && styles.invalidCard}
        >
          <ListRow
            icon="search"
            tone="info"
            title="Choose an airport"
            subtitle="By code, name or city"
            trailing={
              <Icon name="chevron-forward" size={18} color="secondary" />
            }
          />
        </Card>
      )}
      <FieldMessage error={error} />
      {!value && recentAirports.length > 0 && (
        <>
          <Text variant="small" color="secondary" aria-hidden>
            Or a recent one
          </Text>
          <ChoiceChips
            accessibilityLabel="Recent airports"
            choices={recentAirports.map((airport) => ({
              value: airport,
              label: airport.displayCode,
            }))}
            selectedValue={undefined}
            onSelect={onChange}
          />
        </>
      )}

      <ModalWindow
        visible={isSearchOpen}
        animationType="slide"
        onRequestClose={() => setIsSearchOpen(false)}
      >
        <AirportSearch
          title={label}
          recentAirports={recentAirports}
          onSelect={selectAirport}
          onClose={() => setIsSearchOpen(false)}
        />
      </ModalWindow>
    </Column>
  );
}

const styles = StyleSheet.create({
  invalidCard: { borderColor: textColors.danger },
});
