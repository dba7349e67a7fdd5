/**
 * rpc.js
 * Calls a worker's functions as if they were local and async. A UserError
 * crosses whole, and a worker that fails to load rejects its calls.
 */

import { UserError } from "../../../core/errors.js";

/** In the worker: answers calls to `methods`. */
export function serve(methods) {
  self.onmessage = async ({ data: { id, method, args } }) => {
    try {
      const result = await methods[method](...args);
      // The engine's audio is always fresh, so it can be handed over uncopied.
      const channels = result?.audio?.channels ?? [];
      self.postMessage({ id, result }, [
        ...new Set(channels.map(({ buffer }) => buffer)),
      ]);
    } catch (error) {
      const { name, message, detail } = error;
      self.postMessage({ id, error: { name, message, detail } });
    }
  };
}

const revive = ({ name, message, detail }) =>
  name === "UserError" ? new UserError(message, detail) : new Error(message);

/** In the page: gives `call(method, ...args)`, which starts the worker when first used. */
export function connect(startWorker) {
  const waiting = new Map();
  let worker;
  let lastId = 0;

  function start() {
    worker = startWorker();
    worker.onmessage = ({ data: { id, result, error } }) => {
      const { resolve, reject } = waiting.get(id);
      waiting.delete(id);
      if (error) reject(revive(error));
      else resolve(result);
    };
    worker.onerror = () => {
      worker.terminate();
      worker = null;
      const error = new UserError(
        "A part of the editor could not be loaded.",
        "Check your connection, then reload the page.",
      );
      for (const { reject } of waiting.values()) reject(error);
      waiting.clear();
    };
  }

  return (method, ...args) =>
    new Promise((resolve, reject) => {
      if (!worker) start();
      waiting.set(++lastId, { resolve, reject });
      worker.postMessage({ id: lastId, method, args });
    });
}
