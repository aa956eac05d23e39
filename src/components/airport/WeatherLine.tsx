import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAirportWeather } from "../../api/airports";
import { CardInset, Icon, Row, Text } from "../ui";

/** Renders nothing unless the server has a current observation. */
export function WeatherLine({ icao }: { icao: string }): ReactElement | null {
  const { data, isError, isPaused } = useAirportWeather(icao);

  if (!data?.observation || isError || isPaused) {
    return null;
  }

  const { summary } = data.observation;

  return (
    <CardInset>
      <Row accessible role="group" aria-label={`Weather: ${summary}`} gap="sm">
        <Icon name="partly-sunny-outline" size={18} color="secondary" />
        <Text variant="small" color="secondary" style={styles.summary}>
          {summary}
        </Text>
      </Row>
    </CardInset>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
