import { writeFile } from "node:fs/promises";
import { createOpenApiDocument } from "../http/openapi.ts";
import { eventSchemas, routes } from "../registry.ts";

const document = createOpenApiDocument(routes, eventSchemas);
await writeFile(
  new URL("../../openapi.json", import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
