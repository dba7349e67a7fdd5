/**
 * random.js
 * IDs that can be made on plain HTTP too, unlike `crypto.randomUUID`'s.
 */

import { newUuid } from "../../../core/identity.js";
import { randomBytes } from "../../../src/device/system/random.web.js";

export const newId = () => newUuid(randomBytes);
