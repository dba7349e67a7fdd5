/**
 * encryption.js
 * The one place where messages for the relay are sealed and opened.
 */

import { gcm } from "@noble/ciphers/aes.js";
import { base64 } from "@scure/base";

import { NONCE_BYTES, PLAINTEXT_BYTES } from "../limits.js";

const SPACE = 0x20;

/** Encrypts a small JSON value to `{nonceB64, cipherB64}`, padded to `size` bytes. */
export function seal(message, keyB64, randomBytes, size = PLAINTEXT_BYTES) {
  const plaintext = new Uint8Array(size).fill(SPACE);
  plaintext.set(new TextEncoder().encode(JSON.stringify(message)));
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = gcm(base64.decode(keyB64), nonce).encrypt(plaintext);
  return { nonceB64: base64.encode(nonce), cipherB64: base64.encode(cipher) };
}

/** The JSON value inside, or null for anything that this key did not seal. */
export function unseal({ nonceB64, cipherB64 }, keyB64) {
  try {
    const cipher = gcm(base64.decode(keyB64), base64.decode(nonceB64));
    const plaintext = cipher.decrypt(base64.decode(cipherB64));
    return JSON.parse(new TextDecoder().decode(plaintext));
  } catch {
    return null;
  }
}
