export type Mutex = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createMutex(): Mutex {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Calls made while `task` is running share a single follow-up run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const runExclusive = createMutex();
  let nextRun: Promise<void> | null = null;
  return () =>
    (nextRun ??= runExclusive(() => {
      nextRun = null;
      return task();
    }));
}
