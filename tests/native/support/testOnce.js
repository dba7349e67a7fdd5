/**
 * testOnce.js
 * For a test of a rule that no twin or fake decides: it runs on one platform.
 */

import { isAndroid } from "./system";

export const testOnce = isAndroid ? test : () => {};
