/**
 * rpc.js
 * Lets the page and a worker call each other's functions as if they were local
 * and async. A UserError crosses whole, and a worker that fails to load rejects
 * its calls.
 */

import { UserError } from "../../../core/errors.js";

const revive = ({ name, message, detail }) =>
  name === "UserError" ? new UserError(message, detail) : new Error(message);

/** Audio in a result is always fresh, so it can be handed over uncopied. */
const buffersOf = (result) => [
  ...new Set(result?.audio?.channels.map(({ buffer }) => buffer)),
];

/** One end of a line. `receive` takes what arrives on `port`, and answers calls to `methods`. */
export function openLine(port, methods) {
  const waiting = new Map();
  let lastId = 0;

  async function answer({ id, method, args }) {
    try {
      const result = await methods[method](...args);
      port.postMessage({ id, result }, buffersOf(result));
    } catch (error) {
      const { name, message, detail } = error;
      port.postMessage({ id, error: { name, message, detail } });
    }
  }

  function settle({ id, result, error }) {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (error) reject(revive(error));
    else resolve(result);
  }

  return {
    receive: ({ data }) => (data.method ? answer(data) : settle(data)),
    call: (method, ...args) =>
      new Promise((resolve, reject) => {
        waiting.set(++lastId, { resolve, reject });
        port.postMessage({ id: lastId, method, args });
      }),
    fail: (error) => waiting.forEach(({ reject }) => reject(error)),
  };
}

/** In the page: gives `call(method, ...args)`, which starts the worker when first used. */
export function connect(startWorker, methods) {
  let line;

  function start() {
    const worker = startWorker();
    const started = openLine(worker, methods);
    worker.onmessage = started.receive;
    worker.onerror = () => {
      worker.terminate();
      line = null;
      started.fail(
        new UserError(
          "A part of the editor could not be loaded.",
          "Check your connection, then reload the page.",
        ),
      );
    };
    return started;
  }

  return (...call) => (line ??= start()).call(...call);
}
