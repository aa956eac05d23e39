import { domainToASCII } from "node:url";
import { parseDigits, parsePhoneNumberFromString } from "libphonenumber-js";
import { z } from "zod";

const EMAIL_MESSAGE = "Enter an email address such as name@example.com";

const MAX_EMAIL_LENGTH = 254;
const DOMESTIC_DIGIT_COUNT = 10;
const NORTH_AMERICAN_CALLING_CODE = "1";

/** Removes what pasting adds: full-width forms, and invisible direction marks. */
function cleanPastedText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim();
}

/** "Dana <Dana@Müller.de>" → "dana@xn--mller-kva.de" */
function normalizeEmail(text: string): string {
  return cleanPastedText(text)
    .toLowerCase()
    .replace(/^mailto:/, "")
    .replace(/^[^<>@\r\n]*<([^<>]+)>$/, "$1")
    .replace(/(?<=@)[\p{L}\p{N}.-]+$/u, domainToASCII);
}

/** The HTML standard's pattern allows these, but no mail server accepts them. */
function hasValidDots(email: string): boolean {
  return !/^\.|\.\.|\.@/.test(email) && /\.[a-z][a-z0-9-]+$/.test(email);
}

export const emailSchema = z
  .string("Enter your email address")
  .trim()
  .max(MAX_EMAIL_LENGTH, {
    error: `Use at most ${MAX_EMAIL_LENGTH} characters`,
    abort: true,
  })
  .overwrite(normalizeEmail)
  .regex(z.regexes.html5Email, { error: EMAIL_MESSAGE, abort: true })
  .refine(hasValidDots, EMAIL_MESSAGE);

/** Undefined unless `text` is one whole number with no extension. */
function normalizePhone(text: string): string | undefined {
  const typedNumber = cleanPastedText(text)
    .replace(/^tel:/i, "")
    .replace(/\p{Dash}/gu, "-")
    .replace(/\s+/g, " ")
    .replace(/^\(\+/, "+(")
    .replace(/^00/, "+");
  const phone = parsePhoneNumberFromString(typedNumber, {
    defaultCountry: "US",
    extract: false,
  });
  if (!phone?.isPossible() || phone.ext !== undefined) {
    return undefined;
  }

  const isDomestic =
    phone.countryCallingCode === NORTH_AMERICAN_CALLING_CODE &&
    !typedNumber.startsWith("+");
  return isDomestic ? parseDigits(typedNumber) : phone.number;
}

function describePhoneError(text: string): string {
  const mayBeForeign =
    parseDigits(text).length > DOMESTIC_DIGIT_COUNT && !/[+a-z]/i.test(text);

  return mayBeForeign
    ? "Enter one number. Outside the US and Canada, start with + and the country code"
    : "Enter a phone number with its area code and no extension";
}

/** Stored as it is dialed: digits, after a plus sign if the number is international. */
export const phoneSchema = z
  .string()
  .refine((text) => normalizePhone(text) !== undefined, {
    error: ({ input }) => describePhoneError(String(input)),
  })
  .overwrite((text) => normalizePhone(text) ?? text);
