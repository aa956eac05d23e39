import {
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from "react";
import { StyleSheet, View } from "react-native";
import {
  loadSearchIndex,
  MAX_RESULT_COUNT,
  searchAirports,
} from "../../airports/search-airports";
import type { Airport } from "../../api/generated";
import { spacing } from "../../theme";
import { INPUT_PRESETS } from "../form/input-presets";
import { formatAirportTitle } from "../job/job-labels";
import { Screen, ScreenHeader, ScrollContent } from "../screen";
import {
  ListRow,
  RowGroup,
  SectionLabel,
  StateMessage,
  Text,
  TextInputField,
} from "../ui";
import { formatAirportLocation } from "./airport-labels";

interface AirportSearchProps {
  title: string;
  recentAirports: Airport[];
  onSelect: (airport: Airport) => void;
  onClose: () => void;
}

function AirportRows({
  airports,
  onSelect,
}: Pick<AirportSearchProps, "onSelect"> & {
  airports: Airport[];
}): ReactElement {
  return (
    <RowGroup>
      {airports.map((airport) => (
        <ListRow
          key={airport.icao}
          icon="location"
          tone="info"
          title={formatAirportTitle(airport)}
          subtitle={formatAirportLocation(airport)}
          onPress={() => onSelect(airport)}
        />
      ))}
    </RowGroup>
  );
}

function Suggestions({
  recentAirports,
  onSelect,
}: Pick<AirportSearchProps, "recentAirports" | "onSelect">): ReactElement {
  if (recentAirports.length === 0) {
    return (
      <StateMessage
        icon="location-outline"
        tone="info"
        title="Find any airport"
        message="Try KDEN, APA, 1V6 or Denver. Search works with no signal."
      />
    );
  }

  return (
    <>
      <SectionLabel>Recent</SectionLabel>
      <AirportRows airports={recentAirports} onSelect={onSelect} />
    </>
  );
}

function SearchResults({
  query,
  onSelect,
}: Pick<AirportSearchProps, "onSelect"> & { query: string }): ReactElement {
  const airports = useMemo(() => searchAirports(query), [query]);

  if (airports.length === 0) {
    return (
      <StateMessage
        icon="search"
        tone="secondary"
        title="No airport found"
        message="Check the code, or try only the name of the city."
      />
    );
  }

  return (
    <>
      <AirportRows airports={airports} onSelect={onSelect} />
      {airports.length === MAX_RESULT_COUNT && (
        <Text variant="small" color="secondary" align="center">
          Not listed? Keep typing, or add the state.
        </Text>
      )}
    </>
  );
}

export function AirportSearch({
  title,
  recentAirports,
  onSelect,
  onClose,
}: AirportSearchProps): ReactElement {
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());

  // The index is built while the keyboard opens. The effects of a tap run before its paint, so the timer lets the screen appear first.
  useEffect(() => {
    const timer = setTimeout(loadSearchIndex);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen
      header={
        <ScreenHeader title={title} leading="close" onLeadingPress={onClose} />
      }
    >
      <View style={styles.searchField}>
        <TextInputField
          {...INPUT_PRESETS.search}
          label="Search airports"
          placeholder="Code, name or city"
          autoFocus
          value={text}
          onChangeText={setText}
        />
      </View>
      <ScrollContent>
        {query === "" ? (
          <Suggestions recentAirports={recentAirports} onSelect={onSelect} />
        ) : (
          <SearchResults query={query} onSelect={onSelect} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
