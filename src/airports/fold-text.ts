/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: "ae",
  ð: "d",
  đ: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  ß: "ss",
  þ: "th",
};

/** Lower-cases `text` and removes its accents and apostrophes: "Montréal" → "montreal", "O'Hare" → "ohare". */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(
      /[\u0300-\u036f'‘’`´æðđıłøßþ]/g,
      (character) => LETTER_REPLACEMENTS[character] ?? "",
    );
}
