/**
 * keyPair.js
 * A device's Ed25519 key pair for one group. It signs, and as X25519 it lets
 * others seal a key to this device alone. All values are base64url text.
 */

import { aeskw } from "@noble/ciphers/aes.js";
import { ed25519, x25519 } from "@noble/curves/ed25519.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { base64urlnopad } from "@scure/base";

import { KEY_BYTES } from "../limits.js";

const { encode, decode } = base64urlnopad;
const bytesOf = (values) => new TextEncoder().encode(JSON.stringify(values));
const derive = (secret, purpose) =>
  hkdf(sha256, secret, undefined, bytesOf(purpose), KEY_BYTES);

/** The same on joining again, so that members' pins still hold. */
export const secretKeyFor = (keySeed, groupIdentity) =>
  encode(derive(decode(keySeed), ["member key", groupIdentity]));

export const publicKeyOf = (secretKey) =>
  encode(ed25519.getPublicKey(decode(secretKey)));

/** `values` is a list, whose first item says what the signature is for. */
export const sign = (values, secretKey) =>
  encode(ed25519.sign(bytesOf(values), decode(secretKey)));

export function isSigned(values, signature, publicKey) {
  try {
    return ed25519.verify(
      decode(signature),
      bytesOf(values),
      decode(publicKey),
      { zip215: false },
    );
  } catch {
    return false;
  }
}

const wrapper = (secret, otherPublic, ephemeral) =>
  aeskw(
    derive(x25519.getSharedSecret(secret, otherPublic), ["wrap", ephemeral]),
  );

/**
 * Wraps `key` (bytes) for each public key. Gives `{ephemeral, wrapped}`, where
 * `wrapped` has null for a public key that is not a usable one.
 */
export function wrapForEach(key, publicKeys, randomBytes) {
  const secret = randomBytes(KEY_BYTES);
  const ephemeral = encode(x25519.getPublicKey(secret));
  const wrapped = publicKeys.map((publicKey) => {
    try {
      const theirs = ed25519.utils.toMontgomery(decode(publicKey));
      return wrapper(secret, theirs, ephemeral).encrypt(key);
    } catch {
      return null;
    }
  });
  return { ephemeral, wrapped };
}

/** Throws unless it was wrapped for this key pair. */
export function unwrap(wrapped, ephemeral, secretKey) {
  const secret = ed25519.utils.toMontgomerySecret(decode(secretKey));
  return wrapper(secret, decode(ephemeral), ephemeral).decrypt(wrapped);
}
