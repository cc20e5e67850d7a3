/**
 * Wraps `run` so that one call runs at a time. Calls made meanwhile share one further run, so each caller gets the
 * result of a run that started after its call.
 */
export function serializeRuns<Result>(run: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;

  return () => {
    if (queuedRun) return queuedRun;
    queuedRun = lastRun.then(() => {
      queuedRun = null;
      return run();
    });
    lastRun = queuedRun.catch(() => undefined);
    return queuedRun;
  };
}
