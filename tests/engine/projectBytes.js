/**
 * projectBytes.js
 * Project files as bytes, which tests can alter and compare.
 */

import * as projectFile from "../../website/studio/model/projectFile.js";

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

export async function writeProjectFile(contents, audioOf) {
  const fileOf = (id) => new Blob([audioOf(id)]);
  return bytesOf(await projectFile.writeProjectFile(contents, fileOf));
}

export async function readProjectFile(bytes) {
  const contents = await projectFile.readProjectFile(new Blob([bytes]));
  const files = new Map();
  for (const [id, file] of contents.files) files.set(id, await bytesOf(file));
  return { ...contents, files };
}
