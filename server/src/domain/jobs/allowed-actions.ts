import { ApiError, createConflictError } from "../../errors.ts";
import type { Actor, TeamPermission } from "../../actor.ts";
import {
  assertPermission,
  hasPermission,
} from "../accounts/team-permissions.ts";
import { requirePosted, type ActionAttempt } from "./action-checks.ts";
import { ACTION_RULES } from "./action-rules.ts";
import { jobActionSchema, type JobAction } from "./job-action.ts";
import type { JobState } from "./job-state.ts";
import { getEffectiveStatus } from "./lifecycle.ts";

function createAttempt(job: JobState, actor: Actor, now: Date): ActionAttempt {
  return { job, status: getEffectiveStatus(job, now), role: actor.role, now };
}

function isRoleAllowed(action: JobAction, actor: Actor): boolean {
  return ACTION_RULES[action].roles.some((role) => role === actor.role);
}

function getRequiredPermission(
  action: JobAction,
  job: JobState,
  actor: Actor,
): TeamPermission | undefined {
  const { permission } = ACTION_RULES[action];
  return typeof permission === "function" ? permission(job, actor) : permission;
}

function isTeamRoleAllowed(
  action: JobAction,
  job: JobState,
  actor: Actor,
): boolean {
  const permission = getRequiredPermission(action, job, actor);
  return permission === undefined || hasPermission(actor, permission);
}

/** What the job's state allows the actor's role, whatever their team role. */
function listPossibleActions(
  job: JobState,
  actor: Actor,
  now: Date,
): JobAction[] {
  if (actor.id === job.mechanicId && !job.hasMechanicAccess) {
    return [];
  }

  const attempt = createAttempt(job, actor, now);

  return jobActionSchema.options.filter(
    (action) =>
      isRoleAllowed(action, actor) &&
      ACTION_RULES[action].checks.every((check) => check(attempt) === null),
  );
}

export function getAllowedActions(
  job: JobState,
  actor: Actor,
  now: Date,
): JobAction[] {
  return listPossibleActions(job, actor, now).filter((action) =>
    isTeamRoleAllowed(action, job, actor),
  );
}

/** The actions that only a teammate with another team role can take now. */
export function getRestrictedActions(
  job: JobState,
  actor: Actor,
  now: Date,
): JobAction[] {
  return listPossibleActions(job, actor, now).filter(
    (action) => !isTeamRoleAllowed(action, job, actor),
  );
}

/** Throws 403 unless the actor's team role allows the action, whatever the job's status. */
export function assertActionPermitted(
  action: JobAction,
  job: JobState,
  actor: Actor,
): void {
  const permission = getRequiredPermission(action, job, actor);
  if (permission) {
    assertPermission(actor, permission);
  }
}

/** Throws 403 for the wrong role or team role, or the 409 of the action's first failing check. */
export function assertActionAllowed(
  action: JobAction,
  job: JobState,
  actor: Actor,
  now: Date,
): void {
  const attempt = createAttempt(job, actor, now);
  const message = `${actor.role} ${actor.id} cannot ${action} job ${job.id} with status ${attempt.status}`;

  if (!isRoleAllowed(action, actor)) {
    throw new ApiError({
      status: 403,
      code: "wrong_role",
      title: "This is not available for your account",
      message,
    });
  }

  assertActionPermitted(action, job, actor);

  for (const check of ACTION_RULES[action].checks) {
    const refusal = check(attempt);
    if (refusal) {
      throw createConflictError(refusal.code, refusal.title, message);
    }
  }
}

/** For an eligible mechanic who opens a job. One who comes too late is told why. */
export function assertJobPosted(job: JobState, now: Date): void {
  const status = getEffectiveStatus(job, now);
  const refusal = requirePosted({ job, status });
  if (refusal) {
    throw createConflictError(
      refusal.code,
      refusal.title,
      `job ${job.id} has status ${status}, expected posted`,
    );
  }
}
