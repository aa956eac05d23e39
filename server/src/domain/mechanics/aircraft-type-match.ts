/** People often leave the manufacturer out, so it is compared apart from the model. */
const MANUFACTURERS = [
  "airbus",
  "beech",
  "bell",
  "boeing",
  "bombardier",
  "cessna",
  "cirrus",
  "daher",
  "dassault",
  "diamond",
  "embraer",
  "gulfstream",
  "mooney",
  "pilatus",
  "piper",
  "robinson",
  "sikorsky",
];

const SYNONYMS = new Map([
  ["beechcraft", "beech"],
  ["learjet", "lear"],
  ["socata", "daher"],
]);

const FILLER_WORDS = ["aircraft", "all", "family", "series", "textron"];

interface ParsedType {
  manufacturer: string | undefined;
  /** Runs of letters and runs of digits: "PC-12NG" is pc, 12, ng. */
  modelTokens: string[];
}

function parseAircraftType(text: string): ParsedType {
  const tokens = (
    text
      .normalize("NFKC")
      .toLowerCase()
      .match(/\p{L}+|\d+/gu) ?? []
  )
    .map((token) => SYNONYMS.get(token) ?? token)
    .filter((token) => !FILLER_WORDS.includes(token));

  return {
    manufacturer: tokens.find((token) => MANUFACTURERS.includes(token)),
    modelTokens: tokens.filter((token) => !MANUFACTURERS.includes(token)),
  };
}

/** The token at `index`, alone and joined to each neighbor, so that "King Air" meets "KingAir". */
function listSpellings(tokens: string[], index: number): string[] {
  return [
    tokens.slice(index, index + 1),
    tokens.slice(index, index + 2),
    tokens.slice(Math.max(index - 1, 0), index + 1),
  ].map((run) => run.join(""));
}

/** True if `specific` contains the whole model of `general`. */
function includesModel(specific: ParsedType, general: ParsedType): boolean {
  // Manufacturers share numbers: a Cessna 350 is no King Air 350.
  const isNumberAmbiguous =
    /^\d+$/.test(general.modelTokens.join("")) &&
    /^\p{L}{2}/u.test(specific.modelTokens[0] ?? "") &&
    (!general.manufacturer || general.manufacturer !== specific.manufacturer);
  if (general.modelTokens.length === 0 || isNumberAmbiguous) {
    return false;
  }

  const spellings = specific.modelTokens.flatMap((_token, index) =>
    listSpellings(specific.modelTokens, index),
  );
  return general.modelTokens.every((_token, index) =>
    listSpellings(general.modelTokens, index).some((spelling) =>
      spellings.includes(spelling),
    ),
  );
}

function isTypeMatch(listed: ParsedType, job: ParsedType): boolean {
  if (listed.manufacturer && job.manufacturer) {
    if (listed.manufacturer !== job.manufacturer) {
      return false;
    }
    if (listed.modelTokens.length === 0) {
      return true;
    }
  }

  return includesModel(job, listed) || includesModel(listed, job);
}

/** The first of a mechanic's `listedTypes` that names the job's aircraft type. */
export function findMatchingAircraftType(
  listedTypes: string[],
  jobAircraftType: string | null,
): string | null {
  if (jobAircraftType === null) {
    return null;
  }

  const jobType = parseAircraftType(jobAircraftType);
  return (
    listedTypes.find((text) => isTypeMatch(parseAircraftType(text), jobType)) ??
    null
  );
}
