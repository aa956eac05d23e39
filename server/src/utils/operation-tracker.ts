export interface OperationTracker {
  /** Returns a promise that settles as `operation` does. */
  trackOperation<Result>(operation: Promise<Result>): Promise<Result>;
  /** Resolves when every tracked operation has settled. */
  waitUntilIdle(): Promise<void>;
}

export function createOperationTracker(): OperationTracker {
  const operations = new Set<Promise<unknown>>();

  return {
    trackOperation(operation) {
      operations.add(operation);
      return operation.finally(() => operations.delete(operation));
    },

    async waitUntilIdle() {
      while (operations.size > 0) {
        await Promise.allSettled(operations);
      }
    },
  };
}
