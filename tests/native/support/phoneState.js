/**
 * phoneState.js
 * What a phone keeps when the app is killed. Each launch loads this module and
 * the fakes afresh, bound to the phone that is launching.
 */

const phone = globalThis.launchingPhone ?? new Map();

/** The part of this phone called `name`, made by `create` on first use. */
export default function phoneState(name, create) {
  if (!phone.has(name)) phone.set(name, create());
  return phone.get(name);
}
