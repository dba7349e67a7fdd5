/**
 * serve.js
 * Runs a relay as a process: starts it, says where, and stops it on a signal.
 */

import { createRelay } from "./createRelay.js";
import { listen } from "./listen.js";
import { log } from "./log.js";
import { readSettings } from "./settings.js";

/**
 * Starts the relay that `env` describes. `extend` may add routes to the
 * Fastify instance first. A fault at start is one line and exit status 1.
 */
export async function serve(env, extend) {
  let app;
  try {
    const settings = readSettings(env);
    app = await createRelay(settings);
    await extend?.(app, settings);
    const url = await listen(app, settings, "PORT");
    stopOnSignals(app);
    log.info(`Group Soundboard is listening on ${url}`);
    if (app.metrics) log.info(`Metrics are on port ${app.metrics.port}`);
    return app;
  } catch (error) {
    log.warn(`Group Soundboard could not start. ${error.message}`);
    await app?.close();
    process.exit(1);
  }
}

function stopOnSignals(app) {
  // Ctrl-C under npm arrives twice, so a repeat must not cut the first short.
  let stopping;
  const stop = () => (stopping ??= app.close().then(() => process.exit(0)));
  process.on("SIGINT", stop).on("SIGTERM", stop);
}
