import {
  OpenApiGeneratorV31,
  type RouteConfig,
  type ZodContentObject,
} from "@asteasolutions/zod-to-openapi";
import type { z } from "zod";
import { LIMITS } from "../limits.ts";
import { getSuccessStatus, type Route } from "./define-route.ts";
import { problemSchema } from "./problem.ts";

const BINARY_SCHEMA = { type: "string", format: "binary" } as const;

function describeRequestBody({
  request,
  uploadField,
}: Route): NonNullable<RouteConfig["request"]>["body"] {
  if (uploadField) {
    const schema = {
      type: "object" as const,
      properties: { [uploadField]: BINARY_SCHEMA },
      required: [uploadField],
    };
    return { required: true, content: { "multipart/form-data": { schema } } };
  }

  return (
    request.body && {
      required: !request.body.safeParse({}).success,
      content: { "application/json": { schema: request.body } },
    }
  );
}

function describeResponseContent({
  response,
  downloadType,
}: Route): ZodContentObject | undefined {
  if (downloadType) {
    return { [downloadType]: { schema: BINARY_SCHEMA } };
  }

  return response && { "application/json": { schema: response } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path,
    security: route.roles === "public" ? [] : [{ session: [] }],
    "x-roles": route.roles,
    "x-team-permission": route.permission,
    request: {
      params: route.request.params,
      query: route.request.query,
      body: describeRequestBody(route),
    },
    responses: {
      [getSuccessStatus(route)]: {
        description: "Success",
        content: describeResponseContent(route),
      },
      default: {
        description: "Error",
        content: { "application/problem+json": { schema: problemSchema } },
      },
    },
  };
}

/** `eventSchemas` are published as components, so that clients can generate socket payload types. */
export function createOpenApiDocument(
  routes: Route[],
  eventSchemas: z.ZodType[],
): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "session",
      component: { type: "http", scheme: "bearer" },
    },
    ...eventSchemas,
    ...routes.map((route) => ({
      type: "route" as const,
      route: describeRoute(route),
    })),
  ]);

  return generator.generateDocument({
    openapi: "3.1.0",
    info: { title: "Rampside API", version: "2.0.0" },
    "x-limits": LIMITS,
  });
}
