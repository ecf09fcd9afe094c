export type Observable<Value> = Readonly<{
  get: () => Value;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (value: Value) => void) => () => void;
}>;

export function createObservable<Value>(
  initial: Value
): Observable<Value> & Readonly<{ set: (value: Value) => void }> {
  let current = initial;
  const listeners = new Set<(value: Value) => void>();
  return {
    get: () => current,
    set(value) {
      current = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
