import { defineRoute } from "../../http/define-route.ts";
import { icaoParamsSchema } from "../../domain/airports/icao-schema.ts";
import { getWeather } from "../../views/weather/get-weather.ts";
import { airportWeatherSchema } from "../../views/weather/schemas.ts";

export const weatherRoutes = [
  defineRoute({
    operationId: "getAirportWeather",
    summary:
      "Get the airport's latest observation, or null if none is under two hours old",
    method: "get",
    path: "/airports/{icao}/weather",
    roles: ["operator", "mechanic", "dispatcher"],
    request: { params: icaoParamsSchema },
    response: airportWeatherSchema,
    handle: ({ context, params }) => getWeather(context, params.icao),
  }),
];
