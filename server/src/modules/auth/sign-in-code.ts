import { randomInt } from "node:crypto";
import { LIMITS } from "../../limits.ts";
import { hashText } from "../../utils/hash.ts";

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;

export function generateCode(): string {
  return String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(
    LIMITS.signInCodeLength,
    "0",
  );
}

export function hashCode(email: string, code: string): string {
  return hashText(`${email}:${code}`);
}
