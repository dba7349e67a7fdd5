/**
 * random.js
 * Randomness that is there on plain HTTP too, unlike `crypto.randomUUID`.
 */

import { newUuid } from "../../../core/identity.js";

export const randomBytes = (count) =>
  crypto.getRandomValues(new Uint8Array(count));

export const newId = () => newUuid(randomBytes);
