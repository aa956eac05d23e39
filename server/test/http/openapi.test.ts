import { expect, it } from "vitest";
import { createOpenApiDocument } from "../../src/http/openapi.ts";
import { eventSchemas, routes } from "../../src/registry.ts";

it("gives every route a unique operationId", () => {
  const operationIds = routes.map((route) => route.operationId);

  expect(operationIds).toEqual([...new Set(operationIds)]);
});

// The generator mistranslates `namedSchema.nullable()` in these two ways. Write `namedSchema.or(z.null())`.
it("wraps no named schema in allOf", () => {
  const document = createOpenApiDocument(routes, eventSchemas);

  expect(JSON.stringify(document).match(/"allOf":.{60}/g)).toBeNull();
});

it("declares no named schema as nullable", () => {
  const { schemas } = createOpenApiDocument(routes, eventSchemas).components;

  const nullableNames = Object.keys(schemas).filter((name) =>
    schemas[name].type?.includes("null"),
  );

  expect(nullableNames).toEqual([]);
});
