/** The direction of imports in src/, as zones for ESLint's no-restricted-paths rule. */
import { readdirSync } from "node:fs";
import { join } from "node:path";

// In each of these four lists, an entry imports only from those before it.
const INFRASTRUCTURE_ORDER = [
  "actor.ts",
  "clock.ts",
  "config.ts",
  "emitter.ts",
  "errors.ts",
  "limits.ts",
  "logger.ts",
  "utils",
  "vendors",
  "db",
  "mail",
  "rate-limit",
  "context.ts",
  "http",
  "queue",
  "realtime",
  "request-drain.ts",
];

const DOMAIN_ORDER = [
  "links",
  "accounts",
  "airports",
  "mechanics",
  "messages",
  "photos",
  "pricing",
  "reviews",
  "users",
  "weather",
  "jobs",
  "payments",
  "payouts",
  "change-requests",
  "notifications",
  "quotes",
];

const SERVICE_ORDER = [
  "accounts",
  "aircraft",
  "airports",
  "audit",
  "auth",
  "job-events",
  "mechanic-access",
  "payments",
  "tasks",
  "notifications",
  "photos",
  "mechanics",
  "users",
  "jobs",
  "payouts",
  "alerts",
  "locations",
  "messages",
  "pricing",
  "quotes",
  "teams",
  "change-requests",
  "replacements",
];

const VIEW_ORDER = [
  "packed-columns.ts",
  "accounts",
  "airports",
  "blocks",
  "incident-reports",
  "job-events",
  "locations",
  "messages",
  "pricing",
  "weather",
  "change-requests",
  "mechanics",
  "notifications",
  "photos",
  "jobs",
  "reviews",
  "aircraft",
  "payments",
  "quotes",
  "statements",
  "users",
  "audit",
  "job-summaries",
  "payouts",
  "dispatch",
];

const ENTRY_POINTS = [
  "cli",
  "main.ts",
  "registry.ts",
  "run-server.ts",
  "start-server.ts",
];

function listPaths(directory) {
  return readdirSync(join(import.meta.dirname, "src", directory)).map(
    (name) => `${directory}/${name}`,
  );
}

/** Lowest first. `advice` says what to do instead of importing from a later layer. */
const LAYERS = [
  {
    paths: [
      ...INFRASTRUCTURE_ORDER.filter((path) => path !== "db"),
      ...listPaths("db").filter((path) => path !== "db/schema"),
    ],
    advice: "Infrastructure knows no area. Take the value as a parameter.",
  },
  { paths: ["db/schema"], advice: "Declare the type or enum in db/schema." },
  {
    paths: ["domain"],
    advice: "A rule does no I/O. Take the data as a parameter.",
  },
  {
    paths: ["services"],
    advice: "Move the step to services/, or let the command make the call.",
  },
  {
    paths: ["views"],
    advice: "Move the query or schema to views/, or the rule to domain/.",
  },
  { paths: ["modules"], advice: "Take the value from the context." },
  { paths: ENTRY_POINTS },
];

function createZone(importerPaths, importedPaths, message) {
  return {
    target: importerPaths.map((path) => `./src/${path}`),
    from: importedPaths.map((path) => `./src/${path}`),
    message,
  };
}

function createLayerZones() {
  return LAYERS.slice(0, -1).map(({ paths, advice }, index) =>
    createZone(
      paths,
      LAYERS.slice(index + 1).flatMap((layer) => layer.paths),
      advice,
    ),
  );
}

function createOrderZones(paths) {
  return paths
    .slice(0, -1)
    .map((path, index) =>
      createZone(
        [path],
        paths.slice(index + 1),
        `${path} comes earlier in import-boundaries.js. Move the shared code there, or let the caller combine the two.`,
      ),
    );
}

function createAreaZones(layer, areas) {
  const paths = areas.map((area) => `${layer}/${area}`);

  const unlistedPath = listPaths(layer).find((path) => !paths.includes(path));
  if (unlistedPath) {
    throw new Error(
      `Add src/${unlistedPath} to its list in import-boundaries.js.`,
    );
  }

  return createOrderZones(paths);
}

function createModuleZones() {
  const paths = listPaths("modules");

  return paths.map((path) =>
    createZone(
      [path],
      paths.filter((otherPath) => otherPath !== path),
      "A module imports no other module. Move the step to services/, the read to views/ or the rule to domain/.",
    ),
  );
}

export const importBoundaries = [
  ...createLayerZones(),
  ...createOrderZones(INFRASTRUCTURE_ORDER),
  ...createAreaZones("domain", DOMAIN_ORDER),
  ...createAreaZones("services", SERVICE_ORDER),
  ...createAreaZones("views", VIEW_ORDER),
  ...createModuleZones(),
  {
    target: "./src",
    from: ["./dev", "./test", "./bench"],
    message: "Pass the stand-in to startServer from the dev entry.",
  },
];
