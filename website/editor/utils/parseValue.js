/**
 * parseValue.js
 * Reads a value typed beside a slider, in its own unit or a related one.
 */

const times = (factor) => (number) => number * factor;
const same = times(1);

/** For each unit of a parameter, how to convert to it from what may be typed. */
const CONVERSIONS = {
  s: { sec: same, ms: (number) => number / 1000 },
  ms: { s: times(1000), sec: times(1000) },
  Hz: { k: times(1000), khz: times(1000) },
  "×": { x: same, "%": (number) => number / 100 },
  dB: { "%": (number) => 20 * Math.log10(number / 100) },
  st: {
    semitone: same,
    cent: (number) => number / 100,
    oct: times(12),
    octave: times(12),
  },
  bits: { bit: same },
};
const COUNTS = ["", "bits"];
const IN_THOUSANDS = ["Hz", "ms"];

/** The value in the parameter's unit, or NaN if the text is not one. */
export default function parseValue(text, { unit, step }) {
  let tidy = text.toLowerCase().replace(/\s/g, "").replace("−", "-");
  if (IN_THOUSANDS.includes(unit))
    tidy = tidy.replace(/^([1-9]\d?),(\d{3})(?=hz$|ms$|$)/, "$1$2");
  const [, digits, typed = ""] =
    /^([+-]?(?:\d+\.?\d*|\.\d+))(.*)$/.exec(tidy.replace(",", ".")) ?? [];
  const known = new Map([
    ["", same],
    [unit.toLowerCase(), same],
    ...Object.entries(CONVERSIONS[unit] ?? {}),
  ]);
  const convert = known.get(typed) ?? known.get(typed.replace(/(?<=..)s$/, ""));
  const value = convert ? convert(Number(digits)) : NaN;
  return COUNTS.includes(unit) && step === 1 ? Math.round(value) : value;
}
