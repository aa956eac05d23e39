import { defineRoute } from "../../http/define-route.ts";
import { icaoParamsSchema } from "../../domain/airports/schemas.ts";
import { getWeather } from "./get-weather.ts";
import { airportWeatherSchema } from "./schemas.ts";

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
