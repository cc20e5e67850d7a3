export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each task after the previous one has settled. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Resolves to null when `promise` has not settled within `timeoutMs`. */
export async function awaitWithTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Wraps `run` so that one call runs at a time. Calls made meanwhile share one further run, so each caller gets the
 * result of a run that started after its call.
 */
export function serializeRuns<Result>(run: () => Promise<Result>): () => Promise<Result> {
  const enqueueTask = createTaskQueue();
  let queuedRun: Promise<Result> | null = null;
  return () =>
    (queuedRun ??= enqueueTask(() => {
      queuedRun = null;
      return run();
    }));
}
