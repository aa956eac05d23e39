import { vi } from "vitest";
import { context } from "./test-server.ts";

/**
 * Replaces the next query that contains `sqlFragment` with `handleQuery`, which receives a function that
 * runs the original. Other queries are unaffected, because the worker uses the same pool on a timer.
 */
export function interceptNextQuery(sqlFragment, handleQuery) {
  const runQuery = context.pool.query.bind(context.pool);

  const querySpy = vi
    .spyOn(context.pool, "query")
    .mockImplementation((query, ...queryArguments) => {
      if (!query.text?.includes(sqlFragment)) {
        return runQuery(query, ...queryArguments);
      }

      querySpy.mockRestore();
      return handleQuery(() => runQuery(query, ...queryArguments));
    });
}
