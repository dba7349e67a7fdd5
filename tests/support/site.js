/**
 * site.js
 * Runs the real server, with its own data folder, on a free port.
 */

import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const COMMAND = fileURLToPath(
  new URL("../../bin/group-soundboard.js", import.meta.url),
);

/**
 * Gives `{url, port, output, stop}`. Starting again with the same PORT is a wiped relay.
 * `under` is a command to run it with.
 */
export async function startSite({
  env = {},
  command = COMMAND,
  under = [],
} = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "soundboard-"));
  const [program, ...args] = [...under, process.execPath, command];
  const server = spawn(program, args, {
    env: { ...process.env, PORT: "0", DATA_DIR: dataDir, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  server.stderr.pipe(process.stderr);
  let output = "";
  for (const stream of [server.stdout, server.stderr]) {
    stream.on("data", (chunk) => (output += chunk));
  }
  const exited = once(server, "exit");
  const url = await new Promise((resolve, reject) => {
    server.stdout.on("data", (chunk) => {
      const address = /http:\/\/[\d.]+:\d+/.exec(chunk);
      if (address) resolve(address[0]);
    });
    exited.then(([code]) => reject(new Error(`The server exited: ${code}`)));
  });
  return {
    url,
    port: new URL(url).port,
    output: () => output,
    async stop() {
      server.kill();
      await exited;
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
