/**
 * processes.js
 * Starts servers for tests and benchmarks, each on loopback with a folder of its own.
 */

import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { until } from "./until.js";

const MAIN = fileURLToPath(new URL("../../../relay/main.js", import.meta.url));

const children = new Set();
const folders = [];
process.on("exit", () => {
  for (const child of children) child.kill("SIGKILL");
  for (const folder of folders)
    rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
});

/** A folder that is removed when this process ends. */
export function tempFolder() {
  folders.push(mkdtempSync(join(tmpdir(), "soundboard-relay-")));
  return folders.at(-1);
}

export async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Gives `{pid, output, exit, signal, stop, printed}`. `exit` is null while it runs. */
export function launch(command, args, options) {
  const child = spawn(command, args, {
    stdio: ["ignore", "pipe", "pipe"],
    ...options,
  });
  children.add(child);
  const running = {
    pid: child.pid,
    output: "",
    exit: null,
    signal: (name) => child.kill(name),
    stop(name = "SIGTERM") {
      child.kill(name);
      return until(() => running.exit);
    },
    /** Waits for matching output, and throws if the process ends without it. */
    async printed(pattern) {
      await until(() => running.exit ?? pattern.test(running.output));
      const match = pattern.exec(running.output);
      if (!match) throw new Error(`${command} ended: ${running.output}`);
      return match;
    },
  };
  const keep = (text) => (running.output += text);
  child.stdout.on("data", keep);
  child.stderr.on("data", keep);
  child.on("error", (error) => keep(error.message));
  child.on("close", (code, signal) => {
    children.delete(child);
    running.exit = { code, signal };
  });
  return running;
}

/** Runs what `npm run relay` runs, with only the settings in `env`. */
export function launchRelay(env, args = [MAIN]) {
  return launch(process.execPath, args, {
    env: { PORT: "0", DATA_DIR: env?.DATA_DIR ?? tempFolder(), ...env },
  });
}

/** Like launchRelay, but waits until it listens, and adds `url` and `port`. */
export async function startRelayProcess(env, args) {
  const relay = launchRelay(env, args);
  const [url, port] = await relay.printed(/http:\/\/[\d.]+:(\d+)/);
  return Object.assign(relay, { url, port });
}
