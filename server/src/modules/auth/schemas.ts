import { z } from "zod";
import { clientIdSchema } from "../../http/field-schemas.ts";
import { emailSchema } from "../../http/contact-schemas.ts";
import { LIMITS } from "../../limits.ts";

const INVALID_FORMAT_MESSAGE = `Enter the ${LIMITS.signInCodeLength}-digit code`;

const codeSchema = z
  .string(INVALID_FORMAT_MESSAGE)
  .overwrite((text) => text.replace(/[\s\p{Dash}]/gu, ""))
  .regex(
    new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`),
    INVALID_FORMAT_MESSAGE,
  );

const deviceIdSchema = clientIdSchema
  .optional()
  .describe(
    "A random id that the phone keeps across sign-outs. A code requested with it can be used, replaced or exhausted only with it",
  );

export const requestCodeSchema = z
  .object({ email: emailSchema, deviceId: deviceIdSchema })
  .meta({ id: "RequestCodeRequest" });

export const verifyCodeSchema = z
  .object({ email: emailSchema, code: codeSchema, deviceId: deviceIdSchema })
  .meta({ id: "VerifyCodeRequest" });
