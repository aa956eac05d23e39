import { DateTime } from "luxon";
import type { ServerContext } from "../../src/context.ts";
import { importWeather } from "../../src/modules/weather/import-weather.ts";

const CONDITIONS_BY_STATION = {
  KDEN: "28015KT 10SM FEW080 M03/M12 A3012",
  KAPA: "25008KT 10SM SCT100 M01/M11 A3010",
  KBJC: "29018G27KT 10SM FEW070 M02/M14 A3008",
  KBDU: "27012KT 10SM CLR M01/M13 A3009",
  KCOS: "35011KT 10SM BKN090 00/M10 A3007",
  KASE: "00000KT 3SM -SN OVC025 M08/M10 A3021",
};

/** Stores invented observations, stamped with the current time. */
export async function importSampleWeather({
  db,
  clock,
}: ServerContext): Promise<void> {
  const dayAndTime = DateTime.fromJSDate(clock.now(), { zone: "utc" }).toFormat(
    "ddHHmm",
  );
  const reports = Object.entries(CONDITIONS_BY_STATION).map(
    ([station, conditions]) => `METAR ${station} ${dayAndTime}Z ${conditions}`,
  );

  await importWeather(db, reports.join("\n"), clock.now());
}
