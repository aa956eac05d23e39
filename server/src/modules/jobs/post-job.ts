import { and, eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import {
  createRawPlaceholder,
  definePreparedQuery,
} from "../../db/prepared-query.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createFieldError } from "../../errors.ts";
import { createIdempotently, hashRequest } from "../../utils/idempotency.ts";
import { addMilliseconds } from "../../utils/time.ts";
import { createAircraftUpsertClause } from "../../services/aircraft/queries.ts";
import { resolveAirportField } from "../../services/airports/queries.ts";
import { enqueueAlertRoundExpression } from "../../services/alerts/enqueue-alert-round.ts";
import {
  createUnauthenticatedError,
  type Actor,
} from "../../services/auth/authenticate-user.ts";
import { attachPhotos } from "../../services/photos/attach-photos.ts";
import { selectActiveUser } from "../../services/users/queries.ts";
import { POSTED_JOB_LIFETIME_MS } from "../../domain/jobs/lifecycle.ts";
import type { PostJobInput } from "../../domain/jobs/schemas.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";

type StoredRequest = Pick<JobRow, "id" | "requestHash">;

const storedRequestQuery = definePreparedQuery((db) =>
  db
    .select({ id: jobs.id, requestHash: jobs.requestHash })
    .from(jobs)
    .where(
      and(
        eq(jobs.operatorId, sql.placeholder("operatorId")),
        eq(jobs.clientId, sql.placeholder("clientId")),
      ),
    )
    .prepare("find_job_by_client_id"),
);

const insertJobQuery = definePreparedQuery((db) =>
  db
    .with(createAircraftUpsertClause(db))
    .insert(jobs)
    .values({
      operatorId: sql.placeholder("operatorId"),
      clientId: sql.placeholder("clientId"),
      requestHash: sql.placeholder("requestHash"),
      tailNumber: sql.placeholder("tailNumber"),
      aircraftType: sql.placeholder("aircraftType"),
      airportIcao: sql.placeholder("icao"),
      airportCode: sql.placeholder("displayCode"),
      airportLat: sql.placeholder("lat"),
      airportLng: sql.placeholder("lng"),
      problem: sql.placeholder("problem"),
      photoKeys: sql.placeholder("photoKeys"),
      urgency: sql.placeholder("urgency"),
      dueAt: createRawPlaceholder("dueAt"),
      requiredQualifications: sql.placeholder("requiredQualifications"),
      accessNote: sql.placeholder("accessNote"),
      contactPhone: sql.placeholder("contactPhone"),
      mode: sql.placeholder("mode"),
      budgetCents: sql.placeholder("budgetCents"),
      createdAt: sql.placeholder("now"),
      expiresAt: sql.placeholder("expiresAt"),
    })
    .returning({
      id: jobs.id,
      requestHash: jobs.requestHash,
      taskId: enqueueAlertRoundExpression,
      // The lock waits for an account deletion in progress, and makes a later one wait for this job.
      isOperatorActive: sql<boolean>`exists (${selectActiveUser(sql.placeholder("operatorId"))} for share)`,
    })
    .prepare("insert_job"),
);

async function createJob(
  context: ServerContext,
  operatorId: string,
  input: PostJobInput,
  requestHash: string,
): Promise<StoredRequest> {
  const airport = await resolveAirportField(
    context.db,
    "airportIcao",
    input.airportIcao,
  );
  if (input.dueAt !== null && input.dueAt <= context.clock.now()) {
    throw createFieldError("dueAt", "Pick a time in the future");
  }

  return runInTransaction(context, async ({ db, client, now }) => {
    const job = getFirstRow(
      await insertJobQuery(db).execute({
        operatorId,
        requestHash,
        now,
        expiresAt: addMilliseconds(now, POSTED_JOB_LIFETIME_MS),
        ...input,
        ...airport,
      }),
    );
    if (!job.isOperatorActive) {
      throw createUnauthenticatedError();
    }

    await attachPhotos(db, {
      uploaderId: operatorId,
      photoKeys: input.photoKeys,
      purpose: "job",
      field: "photoKeys",
    });

    // This is last because account deletion also locks the user before the counter.
    await context.rateLimiter.consumeQuota(
      "jobPostsPerUser",
      operatorId,
      client,
    );
    return job;
  });
}

export async function postJob(
  context: ServerContext,
  operator: Actor,
  input: PostJobInput,
): Promise<Job> {
  const requestHash = hashRequest(input);
  const job = await createIdempotently(
    requestHash,
    () => createJob(context, operator.id, input, requestHash),
    () =>
      storedRequestQuery(context.db).execute({
        operatorId: operator.id,
        clientId: input.clientId,
      }),
  );

  return getJob(context, operator, job.id);
}
