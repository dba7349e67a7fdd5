/**
 * compress.js
 * Writes the Brotli and gzip twins that the server sends in a file's place.
 */

import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { listFiles } from "./files.js";

const COMPRESSIBLE = /\.(css|html|ico|m?js|json|svg|ttf|txt|wasm|webmanifest)$/;

const ENCODERS = {
  // Quality 11 would add seconds to every first start, for a tenth less size.
  br: (bytes) =>
    promisify(zlib.brotliCompress)(bytes, {
      params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 },
    }),
  gz: (bytes) => promisify(zlib.gzip)(bytes, { level: 9 }),
};

async function compressFile(path) {
  const bytes = await readFile(path);
  for (const [extension, encode] of Object.entries(ENCODERS)) {
    const packed = await encode(bytes);
    if (packed.length < bytes.length) {
      await writeFile(`${path}.${extension}`, packed);
    }
  }
}

export async function compressFolder(folder) {
  const files = listFiles(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map((file) => compressFile(join(folder, file))));
}
