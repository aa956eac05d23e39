/** server/scripts/build-airport-table.ts defines the format. */
export type Landmark = [displayCode: string, lat: number, lng: number];

/** The public airports, largest first. `require` defers evaluating the table until the first call. */
export function loadLandmarks(): Landmark[] {
  return require("../../server/data/airport-landmarks.json");
}
