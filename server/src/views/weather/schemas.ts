import { z } from "zod";

const weatherObservationSchema = z
  .object({
    observedAt: z.date(),
    summary: z
      .string()
      .describe("For display: Wind 280° 15 kt · 10 mi · Few clouds · −3 °C"),
    metar: z.string().describe("The encoded report"),
  })
  .meta({ id: "WeatherObservation" });

export const airportWeatherSchema = z
  .object({ observation: weatherObservationSchema.or(z.null()) })
  .meta({ id: "AirportWeather" });

export type WeatherObservation = z.output<typeof weatherObservationSchema>;
export type AirportWeather = z.output<typeof airportWeatherSchema>;
