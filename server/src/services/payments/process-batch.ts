import type { ServerContext } from "../../context.ts";

export const MAX_BATCH_SIZE = 200;

/**
 * Processes the rows concurrently, so a batch waits for at most one processor timeout. A row that
 * fails is logged and left for the task's next run.
 */
export async function processBatch<Row extends { id: string }>(
  { logger }: ServerContext,
  rows: Row[],
  processRow: (row: Row) => Promise<void>,
): Promise<void> {
  await Promise.all(
    rows.map((row) =>
      processRow(row).catch((error: unknown) =>
        logger.error({ error, rowId: row.id }, "processing a batch row failed"),
      ),
    ),
  );
}
