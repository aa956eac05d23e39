import { randomInt } from "node:crypto";
import { LIMITS } from "../../limits.ts";
import { hashText } from "../../utils/hash.ts";

export function generateCode(): string {
  return String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(
    LIMITS.signInCodeLength,
    "0",
  );
}

export function hashCode(email: string, code: string): string {
  return hashText(`${email}:${code}`);
}
