import fc from "fast-check";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const VALUES_PER_FIELD = Number(process.env.FUZZ_VALUES_PER_FIELD ?? 4);

const MAX_UUID = "ffffffff-ffff-ffff-ffff-ffffffffffff";

const STRING_BOUNDARIES = [
  "",
  "a\0b text here",
  "lone surrogate \ud800",
  "x".repeat(5_000),
];
const NUMBER_BOUNDARIES = [
  0,
  -1,
  0.05,
  Number.MIN_VALUE,
  2 ** 31,
  Number.MAX_VALUE,
];
const TIMESTAMP_BOUNDARIES = [
  "0000-01-01T00:00:00Z",
  "2027-02-30T00:00:00Z",
  "9999-12-31T23:59:59-23:59",
];
const CURSOR_BOUNDARIES = [
  "999999999",
  `0_${MAX_UUID}`,
  `9999999999999_${MAX_UUID}`,
  `${"9".repeat(20)}_${MAX_UUID}`,
  `0_${MAX_UUID}.7`,
  `0_${MAX_UUID}.1e99`,
];

const SYNTAX_TOKENS = [
  "'; --",
  "\\",
  "%",
  "$1",
  ":*",
  "&|!(",
  "{}",
  "\r\n",
  "<b>",
  "../",
  "__proto__",
  "\u202e",
  "\u0301",
  "🔧",
];

const stringArbitrary = fc.oneof(
  fc.string({ unit: "binary", size: "medium" }),
  fc.string({ unit: fc.constantFrom(...SYNTAX_TOKENS) }),
  fc.uuid(),
);

const numberArbitrary = fc.oneof(fc.maxSafeInteger(), fc.double(), fc.nat(300));

/** Every `[path, value]` in `value`, the root's included. */
function listNodes(value, path) {
  const entries = value instanceof Object ? Object.entries(value) : [];

  return [
    [path, value],
    ...entries.flatMap(([key, child]) => listNodes(child, [...path, key])),
  ];
}

function sampleValues(arbitrary, fieldIndex) {
  return fc.sample(arbitrary, {
    seed: SEED * 1_000 + fieldIndex,
    numRuns: VALUES_PER_FIELD,
  });
}

function listBodyValues(path, validValue, fieldIndex) {
  const isNumber = typeof validValue === "number";

  return [
    undefined,
    null,
    [validValue, validValue],
    ...(isNumber ? NUMBER_BOUNDARIES : STRING_BOUNDARIES),
    ...(path.at(-1).endsWith("At") ? TIMESTAMP_BOUNDARIES : []),
    ...sampleValues(
      fc.oneof(isNumber ? numberArbitrary : stringArbitrary, fc.jsonValue()),
      fieldIndex,
    ),
  ];
}

function listParameterValues(name, fieldIndex) {
  const values = [
    ...STRING_BOUNDARIES,
    ...NUMBER_BOUNDARIES,
    ...(name === "cursor" ? CURSOR_BOUNDARIES : []),
    ...sampleValues(stringArbitrary, fieldIndex),
  ];

  // A URL cannot hold an unpaired surrogate. An array repeats the parameter.
  return [...values.map((value) => String(value).toWellFormed()), ["1", "2"]];
}

/** Each mutation is `{ path, value }`: one parameter or one node of the body, and its replacement. */
export function listMutations({ parameters }, validBody) {
  const parameterMutations = parameters.flatMap((parameter, index) => {
    const path = [parameter.in === "path" ? "params" : "query", parameter.name];
    return listParameterValues(parameter.name, index).map((value) => ({
      path,
      value,
    }));
  });

  const bodyNodes =
    validBody === undefined ? [] : listNodes(validBody, ["body"]);
  const bodyMutations = bodyNodes.flatMap(([path, validValue], index) =>
    listBodyValues(path, validValue, index).map((value) => ({ path, value })),
  );

  return [
    { path: ["query", "unknown[__proto__]"], value: "\0" },
    ...parameterMutations,
    ...bodyMutations,
  ];
}

export function applyMutation(request, { path, value }) {
  const mutatedRequest = structuredClone(request);
  const parent = path
    .slice(0, -1)
    .reduce((node, key) => node[key], mutatedRequest);
  parent[path.at(-1)] = value;

  return mutatedRequest;
}
