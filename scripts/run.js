/**
 * run.js
 * Runs another program from the package's root.
 */

import { spawn } from "node:child_process";
import { once } from "node:events";
import { ROOT } from "../server/paths.js";

/**
 * Resolves once the program has succeeded. With `quiet` its output is held
 * back: it is the result, or part of the error if the program fails.
 */
export async function run(command, args, { env, quiet, timeout } = {}) {
  const child = spawn(command, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: quiet ? ["ignore", "pipe", "pipe"] : "inherit",
    timeout,
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding("utf8").on("data", (text) => (output += text));
  }
  const [code, signal] = await once(child, "close");
  if (code !== 0) {
    const line = [command, ...args].join(" ");
    const message = `\`${line}\` ended with ${signal ?? code}\n${output}`;
    throw Object.assign(new Error(message), { output });
  }
  return output;
}
