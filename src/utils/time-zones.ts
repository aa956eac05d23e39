import { IANAZone } from "luxon";

/** Each airport zone that was renamed or added recently, and an older name with the same current rules. */
const OLDER_TIME_ZONES: Record<string, string> = {
  "Africa/Asmara": "Africa/Asmera",
  "America/Argentina/Buenos_Aires": "America/Buenos_Aires",
  "America/Argentina/Catamarca": "America/Catamarca",
  "America/Argentina/Cordoba": "America/Cordoba",
  "America/Argentina/Jujuy": "America/Jujuy",
  "America/Argentina/Mendoza": "America/Mendoza",
  "America/Atikokan": "America/Coral_Harbour",
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "America/Punta_Arenas",
  "America/Indiana/Indianapolis": "America/Indianapolis",
  "America/Kentucky/Louisville": "America/Louisville",
  "America/Nuuk": "America/Godthab",
  "Asia/Ho_Chi_Minh": "Asia/Saigon",
  "Asia/Kathmandu": "Asia/Katmandu",
  "Asia/Kolkata": "Asia/Calcutta",
  "Asia/Qostanay": "Asia/Aqtobe",
  "Asia/Yangon": "Asia/Rangoon",
  "Atlantic/Faroe": "Atlantic/Faeroe",
  "Europe/Kyiv": "Europe/Kiev",
  "Pacific/Chuuk": "Pacific/Truk",
  "Pacific/Kanton": "Pacific/Enderbury",
  "Pacific/Pohnpei": "Pacific/Ponape",
};

/**
 * Returns a name for `timeZone` that this phone accepts. Hermes on iOS accepts only the names that the
 * system lists, which omit "Asia/Kolkata". The last fallback is UTC, which a formatted time then names.
 */
export function resolveTimeZone(timeZone: string): string {
  const names = [timeZone, OLDER_TIME_ZONES[timeZone]];
  return names.find((name) => name && IANAZone.create(name).isValid) ?? "UTC";
}
