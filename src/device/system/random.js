/**
 * random.js
 * Secure randomness. Not `getRandomBytes`, which may use Math.random in development.
 */

import { getRandomValues } from "expo-crypto";

export const randomBytes = (count) => getRandomValues(new Uint8Array(count));
