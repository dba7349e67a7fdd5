/** expo-crypto: Node's, as the preset's own mock gives only zeros. */

import { createHash, randomFillSync } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

export const getRandomValues = (array) => randomFillSync(array);

export async function digest(algorithm, bytes) {
  return new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;
}
