import type { Request, Response } from "express";
import { z } from "zod";
import type { AllowedRoles, SessionUser, TeamPermission } from "../actor.ts";
import type { ServerContext } from "../context.ts";
import { parseInput } from "./problem.ts";

interface RequestSchemas {
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
}

type RequestShape = RequestSchemas & z.ZodRawShape;

interface RouteContract<Schemas = RequestSchemas, Result = unknown> {
  operationId: string;
  summary: string;
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In OpenAPI syntax: `/jobs/{id}`. */
  path: string;
  /** An operator whose team role lacks it gets 403. Without it, every member is allowed. */
  permission?: TeamPermission;
  request: Schemas;
  /** Name of the multipart file field. The handler reads the upload itself. */
  uploadField?: string;
  /** Defaults to 200, or to 204 when there is no response body. */
  status?: number;
  /** Removes every field of the handler's result that it does not declare. */
  response?: z.ZodType<unknown, Result>;
  /** Media type of a binary response. The handler writes the response itself. */
  downloadType?: string;
}

type ParsedRequest<Shape extends RequestShape> = z.output<
  z.ZodObject<z.util.Writeable<Shape>>
>;

interface HandlerContext {
  context: ServerContext;
  request: Request;
  response: Response;
}

interface SessionHandlerContext extends HandlerContext {
  user: SessionUser;
}

export interface Route extends RouteContract {
  roles: AllowedRoles | "public";
  handleRequest(
    context: ServerContext,
    request: Request,
    response: Response,
  ): Promise<void>;
}

export function getSuccessStatus(contract: RouteContract): number {
  return (
    contract.status ?? (contract.response || contract.downloadType ? 200 : 204)
  );
}

function parseRequest<Output>(
  schema: z.ZodType<Output>,
  request: Request,
): Output {
  const input = {
    params: request.params,
    query: request.query,
    body: request.body ?? {},
  };
  return parseInput(schema, input, { fieldPathStart: 1 });
}

function createResultSender(
  contract: RouteContract,
): (response: Response, result: unknown) => void {
  const status = getSuccessStatus(contract);
  const responseSchema = contract.response && z.compile(contract.response);

  return (response, result) => {
    if (responseSchema) {
      response.status(status).json(responseSchema.parse(result));
    } else if (!contract.downloadType) {
      response.status(status).end();
    }
  };
}

/** Declares a route's authentication, validation, handler types, response filter and OpenAPI entry. */
export function defineRoute<Shape extends RequestShape, Result = void>(
  definition: RouteContract<Shape, Result> & {
    roles: AllowedRoles;
    handle(
      input: SessionHandlerContext & ParsedRequest<Shape>,
    ): Promise<NoInfer<Result>>;
  },
): Route {
  const requestSchema = z.compile(z.object(definition.request));
  const sendResult = createResultSender(definition);

  return {
    ...definition,
    async handleRequest(context, request, response) {
      const token =
        request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
      const user = await context.authenticator.authenticateUser(
        token,
        definition.roles,
        definition.permission,
      );

      const input = parseRequest(requestSchema, request);
      sendResult(
        response,
        await definition.handle({ context, request, response, user, ...input }),
      );
    },
  };
}

/** `defineRoute` for a route that needs no session. */
export function definePublicRoute<Shape extends RequestShape, Result = void>(
  definition: RouteContract<Shape, Result> & {
    handle(
      input: HandlerContext & ParsedRequest<Shape>,
    ): Promise<NoInfer<Result>>;
  },
): Route {
  const requestSchema = z.compile(z.object(definition.request));
  const sendResult = createResultSender(definition);

  return {
    ...definition,
    roles: "public",
    async handleRequest(context, request, response) {
      const input = parseRequest(requestSchema, request);
      sendResult(
        response,
        await definition.handle({ context, request, response, ...input }),
      );
    },
  };
}
