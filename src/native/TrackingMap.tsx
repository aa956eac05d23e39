import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import MapView, {
  Marker,
  Polyline,
  type LatLng,
  type Region,
} from "react-native-maps";
import { Text } from "../components/ui";
import { colors, radii, spacing, textColors } from "../theme";
import type { Coordinates, TrackingMapProps } from "../device/interfaces";

/** Leaves room around both pins. */
const REGION_SCALE = 1.8;
const MIN_REGION_DEGREES = 0.02;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Normalizes to the range -180 to 180, for a route that crosses the antimeridian. */
function wrapLongitude(degrees: number): number {
  return ((degrees + 540) % 360) - 180;
}

function calculateRegion(from: Coordinates, to: Coordinates): Region {
  const latSpan = to.lat - from.lat;
  const lngSpan = wrapLongitude(to.lng - from.lng);

  return {
    latitude: from.lat + latSpan / 2,
    longitude: wrapLongitude(from.lng + lngSpan / 2),
    latitudeDelta: Math.max(
      Math.abs(latSpan) * REGION_SCALE,
      MIN_REGION_DEGREES,
    ),
    longitudeDelta: Math.max(
      Math.abs(lngSpan) * REGION_SCALE,
      MIN_REGION_DEGREES,
    ),
  };
}

/** It takes no touches, so that the screen scrolls over it. */
export function TrackingMap({
  mechanicPosition,
  isPositionStale,
  airportPosition,
  airportCode,
}: TrackingMapProps): ReactElement {
  const mechanic = convertToLatLng(mechanicPosition);
  const airport = convertToLatLng(airportPosition);

  return (
    <View style={styles.container}>
      <MapView
        region={calculateRegion(mechanicPosition, airportPosition)}
        userInterfaceStyle="dark"
        showsPointsOfInterests={false}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        <Polyline
          coordinates={[mechanic, airport]}
          strokeColor={textColors.accent}
          strokeWidth={2}
          lineDashPattern={[2, 6]}
        />
        <Marker coordinate={airport} anchor={CENTER_ANCHOR}>
          <View style={styles.airportPin}>
            <Text
              variant="captionStrong"
              color="onFill"
              allowFontScaling={false}
            >
              {airportCode}
            </Text>
          </View>
        </Marker>
        <Marker coordinate={mechanic} anchor={CENTER_ANCHOR} zIndex={1}>
          <View
            style={[styles.mechanicPin, isPositionStale && styles.stalePin]}
          />
        </Marker>
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: "none" },
  airportPin: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: textColors.primary,
  },
  mechanicPin: {
    width: spacing.xl,
    height: spacing.xl,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: textColors.primary,
    backgroundColor: colors.accentFill,
  },
  stalePin: { backgroundColor: textColors.secondary },
});
