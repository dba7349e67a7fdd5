/**
 * signal.js
 * One kind of event, for a lower layer to tell a higher one.
 */

/** `listen` gives the way to stop. `emit` waits for every listener, and never rejects. */
export function createSignal() {
  const listeners = new Set();
  const tell = async (listener, values) => listener(...values);
  return {
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (...values) =>
      Promise.all(
        [...listeners].map((one) => tell(one, values).catch(console.warn)),
      ),
  };
}
