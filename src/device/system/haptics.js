/**
 * haptics.js
 * The tick that says a hold has taken. A device with no motor just skips it.
 */

import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function hapticTick() {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
}
