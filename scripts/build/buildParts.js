/**
 * buildParts.js
 * Builds the stale parts side by side, and says how each went.
 */

import { ROOT, distDir } from "../../server/paths.js";
import { PARTS } from "./parts.js";
import { updatePart } from "./updatePart.js";

async function buildPart(part) {
  const started = performance.now();
  try {
    const built = await updatePart(part, {
      root: ROOT,
      dist: distDir(process.env),
      onStart: () => console.log(`Building ${part.name}…`),
    });
    const seconds = ((performance.now() - started) / 1000).toFixed(1);
    if (built) console.log(`Built ${part.name} in ${seconds} s`);
    return true;
  } catch (error) {
    console.error(`Could not build ${part.name}: ${error.message}`);
    return false;
  }
}

/** Builds the named parts, or all of them, and tells whether each succeeded. */
export async function buildParts(names = []) {
  const known = PARTS.map(({ name }) => name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) {
    console.error(`There is no part "${unknown}". Try ${known.join(", ")}.`);
    return false;
  }
  const chosen = PARTS.filter(
    ({ name }) => names.length === 0 || names.includes(name),
  );
  return (await Promise.all(chosen.map(buildPart))).every(Boolean);
}
