const STATUTE_MILES_PER_NM = 1_852 / 1_609.344;

export function convertNmToMiles(distanceNm: number): number {
  return distanceNm * STATUTE_MILES_PER_NM;
}
