import { z } from "zod";
import { MAX_STARS } from "../../domain/reviews/stars.ts";
import { allowBlank, createTextSchema } from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";

const STARS_MESSAGE = `Pick 1 to ${MAX_STARS} stars`;

export const reviewJobSchema = z
  .object({
    stars: z
      .int(STARS_MESSAGE)
      .min(1, STARS_MESSAGE)
      .max(MAX_STARS, STARS_MESSAGE),
    text: allowBlank(createTextSchema(LIMITS.noteLength)).default(null),
  })
  .meta({ id: "ReviewJobRequest" });

export type ReviewJobInput = z.output<typeof reviewJobSchema>;
