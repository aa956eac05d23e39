import { describe, expect, it, vi } from "vitest";
import { anonymousClient } from "../support/clients.ts";
import { context } from "../support/test-server.ts";

describe("GET /health", () => {
  it("responds with 200 without a session", async () => {
    const response = await anonymousClient.get("/health");

    expect(response).toMatchObject({
      status: 200,
      body: { status: "ok", oldestDueTaskAgeSeconds: 0 },
    });
  });

  it("reports the age of the oldest due task", async () => {
    // No worker handles this task name, so the task stays due until it is removed.
    await context.pool.query(
      "select graphile_worker.add_job('unhandled', job_key => 'overdue', run_at => now() - interval '5 minutes')",
    );

    const response = await anonymousClient.get("/health");
    await context.pool.query("select graphile_worker.remove_job('overdue')");

    expect(response.body.oldestDueTaskAgeSeconds).toBeGreaterThanOrEqual(300);
  });

  it("responds with 503 when the database query fails", async () => {
    vi.spyOn(context.db, "execute").mockRejectedValue(
      new Error("connection refused"),
    );

    const response = await anonymousClient.get("/health");

    expect(response.body).toMatchObject({
      status: 503,
      code: "database_unavailable",
    });
  });
});
