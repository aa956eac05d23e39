const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];

/** A shorter word is one edit away from too many others. */
const MIN_WORD_LENGTH = 3;
const MAX_CORRECTION_COUNT = 6;

/** Every string that one transposition, insertion, deletion or substitution makes of `word`. */
function listEdits(word: string): string[] {
  return Array.from({ length: word.length + 1 }, (_, offset) => {
    const start = word.slice(0, offset);
    const end = word.slice(offset);

    return [
      start + end.charAt(1) + end.charAt(0) + end.slice(2),
      start + end.slice(1),
      ...ALPHABET.map((letter) => start + letter + end),
      ...ALPHABET.map((letter) => start + letter + end.slice(1)),
    ];
  }).flat();
}

/**
 * The queries that replace one of `words` with a known word one edit away, the likeliest first.
 * `wordRanks` gives each known word the table position of the largest airport that has it.
 */
export function listCorrections(
  words: string[],
  wordRanks: Map<string, number>,
): string[][] {
  const unknownWords = words.filter((word) => !wordRanks.has(word));
  const suspectWords = (unknownWords.length > 0 ? unknownWords : words)
    // A mistyped code is likely to be another airport's, so codes with digits are not corrected.
    .filter((word) => word.length >= MIN_WORD_LENGTH && !/\d/.test(word));

  return suspectWords
    .flatMap((typo) =>
      [...new Set(listEdits(typo))].flatMap((correction) => {
        const rank = wordRanks.get(correction);
        return rank === undefined || correction === typo
          ? []
          : [{ typo, correction, rank }];
      }),
    )
    .sort((left, right) => left.rank - right.rank)
    .slice(0, MAX_CORRECTION_COUNT)
    .map(({ typo, correction }) =>
      words.map((word) => (word === typo ? correction : word)),
    );
}
