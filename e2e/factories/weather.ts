import { DateTime } from "luxon";

export const DENVER_WEATHER_SUMMARY =
  "Wind 280° 15 kt · 10 mi · Few clouds · −3 °C";

export function importDenverWeather(server) {
  const observationTime = DateTime.utc()
    .minus({ minutes: 10 })
    .toFormat("ddHHmm");
  return server.importWeather(
    `METAR KDEN ${observationTime}Z 28015KT 10SM FEW220 M03/M14 A3026`,
  );
}
