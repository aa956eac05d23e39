import { z } from "zod";
import type { Range } from "../../limits.ts";

export function createHoursSchema({ min, max }: Range): z.ZodNumber {
  const rangeMessage = `Enter ${min} to ${max} hours`;
  return z
    .number("Enter the hours")
    .min(min, rangeMessage)
    .max(max, rangeMessage)
    .refine(
      (hours) => convertTenthsToHours(convertHoursToTenths(hours)) === hours,
      "Enter hours in tenths, such as 2.5",
    );
}

export function convertHoursToTenths(hours: number): number {
  return Math.round(hours * 10);
}

export function convertTenthsToHours(hoursTenths: number): number {
  return hoursTenths / 10;
}
