/**
 * interpolate.js
 * Reading a signal between its samples.
 */

/** The weight of a sample `distance` away, in a Blackman-windowed sinc. */
export function windowedSinc(distance, reach, cutoff = 1) {
  const turn = (Math.PI * distance) / reach;
  const window = 0.42 + 0.5 * Math.cos(turn) + 0.08 * Math.cos(2 * turn);
  const angle = Math.PI * distance * cutoff;
  return window * cutoff * (angle === 0 ? 1 : Math.sin(angle) / angle);
}

/** A Catmull-Rom reading, for positions whose speed keeps changing. */
export function sampleAt(samples, position) {
  const index = Math.floor(position);
  if (index < 1 || index > samples.length - 3) return 0;
  const t = position - index;
  const a = samples[index - 1];
  const b = samples[index];
  const c = samples[index + 1];
  const d = samples[index + 2];
  const bend = 2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a);
  return b + 0.5 * t * (c - a + t * bend);
}
