/**
 * params.js
 * Descriptions of adjustable values, from which controls are drawn and by
 * which input is checked.
 */

import { clamp } from "../../../core/clamp.js";

/** A number between `min` and `max`. `more` may set `step` and `scale`. */
export function slider(id, label, [min, initial, max], unit, more) {
  return { id, label, min, max, step: 1, default: initial, unit, ...more };
}

/** One of `labels`, an object from value to label. The first is the default. */
export function choice(id, label, labels) {
  const options = Object.entries(labels).map(([value, text]) => ({
    value,
    label: text,
  }));
  return { id, label, default: options[0].value, options };
}

/** The nearest allowed value, or `fallback` for one that makes no sense. */
export function clampParam(param, value, fallback = param.default) {
  if (param.options) {
    const known = param.options.some((option) => option.value === value);
    return known ? value : fallback;
  }
  return Number.isFinite(value) ? clamp(value, param.min, param.max) : fallback;
}

/** A full set of allowed values. Keys that `params` lacks are dropped. */
export function clampParams(params, values = {}, fallbacks = {}) {
  return Object.fromEntries(
    params.map((param) => [
      param.id,
      clampParam(param, values[param.id], fallbacks[param.id]),
    ]),
  );
}

export function defaultsOf(params) {
  return clampParams(params);
}
