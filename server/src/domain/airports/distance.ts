const STATUTE_MILES_PER_NM = 1_852 / 1_609.344;
const DRIVING_SPEED_MPH = 40;

export function convertToStatuteMiles(distanceNm: number): number {
  return distanceNm * STATUTE_MILES_PER_NM;
}

export function estimateDriveMinutes(distanceNm: number): number {
  return Math.round(
    (convertToStatuteMiles(distanceNm) / DRIVING_SPEED_MPH) * 60,
  );
}
