import { z } from "zod";
import { idSchema, timestampInputSchema } from "../../http/field-schemas.ts";
import { jobLocationSchema } from "../../views/locations/location-view.ts";

export const locationSharingSchema = z
  .object({ enabled: z.boolean() })
  .meta({ id: "LocationSharingRequest" });

/** Rounded to about 1 cm. PostgreSQL raises an underflow error when it squares a tiny difference. */
function createCoordinateSchema(maxDegrees: number): z.ZodNumber {
  return z
    .number()
    .min(-maxDegrees)
    .max(maxDegrees)
    .overwrite((degrees) => Number(degrees.toFixed(7)));
}

export const updateLocationSchema = z
  .object({
    lat: createCoordinateSchema(90),
    lng: createCoordinateSchema(180),
    recordedAt: timestampInputSchema
      .optional()
      .describe(
        "A time in the future or over 90 s in the past is replaced by the server's",
      ),
  })
  .meta({ id: "UpdateLocationRequest" });

export const locationPacketSchema = z
  .object({ jobId: idSchema, ...updateLocationSchema.shape })
  .meta({
    id: "LocationPacket",
    description: "Payload of location:update from the app",
  });

export type LocationPacket = z.output<typeof locationPacketSchema>;

export const locationEventSchema = z
  .object({ jobId: z.string(), ...jobLocationSchema.shape })
  .meta({
    id: "LocationEvent",
    description: "Payload of location:update from the server",
  });
