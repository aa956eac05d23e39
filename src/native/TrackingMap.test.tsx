import { render, screen } from "@testing-library/react-native";
import { TrackingMap } from "./TrackingMap";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polyline: "Polyline",
}));

function renderMap(mechanicPosition, airportPosition) {
  render(
    <TrackingMap
      mechanicPosition={mechanicPosition}
      airportPosition={airportPosition}
      airportCode="KDEN"
    />,
  );
}

it("pins the airport and the mechanic", () => {
  renderMap({ lat: 39, lng: -105 }, { lat: 40, lng: -104 });

  expect(
    screen.root.findAllByType("Marker").map(({ props }) => props.coordinate),
  ).toEqual([
    { latitude: 40, longitude: -104 },
    { latitude: 39, longitude: -105 },
  ]);
});

it.each([
  ["one degree apart", -105, -104, { longitude: -104.5, longitudeDelta: 1.8 }],
  [
    "across the antimeridian",
    179.5,
    -178.5,
    { longitude: -179.5, longitudeDelta: 3.6 },
  ],
  ["at the same point", -104, -104, { longitude: -104, longitudeDelta: 0.02 }],
])(
  "frames pins that are %s",
  (_description, mechanicLng, airportLng, expectedRegion) => {
    renderMap({ lat: 40, lng: mechanicLng }, { lat: 40, lng: airportLng });

    expect(screen.root.findByType("MapView").props.region).toMatchObject(
      expectedRegion,
    );
  },
);
