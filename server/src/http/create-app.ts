import { randomUUID } from "node:crypto";
import express, {
  type ErrorRequestHandler,
  type Express,
  type Request,
  type RequestHandler,
  type Response,
} from "express";
import helmet from "helmet";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";
import type { ServerContext } from "../context.ts";
import { ApiError, createNotFoundError } from "../errors.ts";
import { LIMITS } from "../limits.ts";
import type { Route } from "./define-route.ts";
import { reportError } from "./problem.ts";

/** Headers and query strings can hold tokens and personal data, so they are not logged. */
function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({
        id: request.id,
        method: request.method,
        path: request.path,
      }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
    },
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader("X-Request-Id", requestId);
      return requestId;
    },
  });
}

const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  next();
};

const sendProblem: ErrorRequestHandler = (error, request, response, next) => {
  const problem = reportError(error, request.log);
  if (response.headersSent) {
    next(error);
    return;
  }

  if (error instanceof ApiError && error.retryAfterSeconds !== undefined) {
    response.setHeader("Retry-After", error.retryAfterSeconds);
  }
  response
    .status(problem.status)
    .type("application/problem+json")
    .json(problem);
};

export function createApp(
  context: ServerContext,
  routes: Route[],
  middleware: RequestHandler[],
): Express {
  const app = express();
  app.set("trust proxy", context.config.trustProxyHops ?? "loopback");
  app.set("etag", false);

  app.use(
    createRequestLogger(context.logger),
    helmet(),
    disableCaching,
    ...middleware,
  );
  app.use(express.json({ limit: LIMITS.maxRequestBytes }));

  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ":$1");
    app[route.method](expressPath, (request, response) =>
      route.handleRequest(context, request, response),
    );
  }

  app.use(() => {
    throw createNotFoundError("Route");
  });
  app.use(sendProblem);

  return app;
}
