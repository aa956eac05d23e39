import { z } from "zod";
import { emailSchema } from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";
import { userSchema } from "../../domain/users/schemas.ts";

const INVALID_FORMAT_MESSAGE = `Enter the ${LIMITS.signInCodeLength}-digit code`;

const codeSchema = z
  .string(INVALID_FORMAT_MESSAGE)
  .overwrite((text) => text.replace(/[\s\p{Dash}]/gu, ""))
  .regex(
    new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`),
    INVALID_FORMAT_MESSAGE,
  );

export const requestCodeSchema = z
  .object({ email: emailSchema })
  .meta({ id: "RequestCodeRequest" });

export const verifyCodeSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .meta({ id: "VerifyCodeRequest" });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: "Session" });

export type VerifyCodeInput = z.output<typeof verifyCodeSchema>;
