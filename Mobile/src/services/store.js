/** A value and its listeners, for `useSyncExternalStore`. */
export function createStore(value) {
  const listeners = new Set();
  return {
    read: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    publish(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
  };
}
