interface Waiter<Key, Value> {
  key: Key;
  resolve(value: Value): void;
  reject(error: unknown): void;
}

/**
 * Answers the look-ups made in one turn of the event loop with one call of `load`, which gives its
 * values in the order of its keys. A busy server thus makes far fewer queries, and caches nothing.
 */
export function batched<Key, Value>(
  load: (keys: Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  let waiters: Waiter<Key, Value>[] = [];

  function flush(): void {
    const batch = waiters;
    waiters = [];
    load(batch.map(({ key }) => key)).then(
      (values) => batch.forEach(({ resolve }, index) => resolve(values[index] as Value)),
      (error: unknown) => batch.forEach(({ reject }) => reject(error)),
    );
  }

  return (key) =>
    new Promise((resolve, reject) => {
      if (waiters.push({ key, resolve, reject }) === 1) setImmediate(flush);
    });
}
