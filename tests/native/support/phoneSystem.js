/**
 * phoneSystem.js
 * Stands in for modules/phone-system. Do Not Disturb reads as a silent ringer, as on Android.
 */

import { PACKAGE_NAME, system } from "./system";

export default {
  packageName: () => PACKAGE_NAME,
  isRingerSilent: () => system.ringerSilent || system.doNotDisturb,
  stayAwake(ms) {
    system.wakeLocks.push({ ms, postedBefore: system.posted.length });
  },
};
