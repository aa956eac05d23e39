import { z } from "zod";
import type { AllowedRoles, SessionUser, TeamPermission } from "../actor.ts";
import type { ServerContext } from "../context.ts";
import { parseInput, reportError, type Problem } from "../http/problem.ts";

export type Acknowledgement =
  { ok: true; data?: unknown } | { ok: false; error: Problem };

export interface SocketEvent {
  name: string;
  payload: z.ZodType;
  response?: z.ZodType;
  handlePacket(
    context: ServerContext,
    token: string,
    packet: unknown,
  ): Promise<Acknowledgement>;
}

interface SocketEventDefinition<Payload, Result> {
  name: string;
  roles: AllowedRoles;
  permission?: TeamPermission;
  payload: z.ZodType<Payload>;
  /** Filters the handler's result, which is acknowledged as `data`. */
  response?: z.ZodType<unknown, Result>;
  handle(input: {
    context: ServerContext;
    user: SessionUser;
    payload: Payload;
  }): Promise<NoInfer<Result>>;
}

/** The socket counterpart of `defineRoute`. Every packet is authenticated, as every request is. */
export function defineSocketEvent<Payload, Result = void>(
  definition: SocketEventDefinition<Payload, Result>,
): SocketEvent {
  const payloadSchema = z.compile(definition.payload);
  const responseSchema = definition.response && z.compile(definition.response);

  return {
    name: definition.name,
    payload: definition.payload,
    response: definition.response,
    async handlePacket(context, token, packet) {
      try {
        const user = await context.authenticator.authenticateUser(
          token,
          definition.roles,
          definition.permission,
        );
        const result = await definition.handle({
          context,
          user,
          payload: parseInput(payloadSchema, packet),
        });
        return { ok: true, data: responseSchema?.parse(result) };
      } catch (error) {
        return {
          ok: false,
          error: reportError(
            error,
            context.logger.child({ event: definition.name }),
          ),
        };
      }
    },
  };
}
