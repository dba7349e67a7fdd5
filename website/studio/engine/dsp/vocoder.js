/**
 * vocoder.js
 * Changes the length of chords and music, which have no one period to splice
 * at. A phase vocoder: each spectral peak is turned, with the bins round it, so
 * that it carries on from the window before. Both sides turn alike, which keeps
 * the stereo picture.
 */

import { silence } from "../audio.js";
import { createAnalyser } from "./spectrum.js";

const OVERLAP = 3;
// A peak that grows this much in a hop is a new attack, and keeps its phase.
const ATTACK = 6;

/** How far a bin of `wanted` is ahead of the same bin of `found`, in radians. */
function phaseGap(wanted, found, bin) {
  const up = 2 * bin;
  const down = wanted.length - up;
  return Math.atan2(
    wanted[up + 1] * found[up] -
      wanted[up] * found[up + 1] -
      wanted[down + 1] * found[down] +
      wanted[down] * found[down + 1],
    wanted[up] * found[up] +
      wanted[up + 1] * found[up + 1] +
      wanted[down] * found[down] +
      wanted[down + 1] * found[down + 1],
  );
}

// Sines of small angles are much quicker to take.
const wrapped = (angle) =>
  angle - 2 * Math.PI * Math.round(angle / (2 * Math.PI));

function turnBin(target, spectrum, at, cos, sin) {
  target[at] = spectrum[at] * cos - spectrum[at + 1] * sin;
  target[at + 1] = spectrum[at] * sin + spectrum[at + 1] * cos;
}

/** Calls `visit(peak, from, to)` for each hill of `powers`, valley to valley. */
function eachPeak(powers, visit) {
  const last = powers.length - 1;
  for (let from = 1; from <= last;) {
    let peak = from;
    while (peak < last && powers[peak + 1] >= powers[peak]) peak++;
    let to = peak;
    while (to < last && powers[to + 1] < powers[to]) to++;
    visit(peak, from, to);
    from = to + 1;
  }
}

/** The same sound lasting exactly `frames`, by windows of `size` frames. */
export function vocode(channels, frames, size) {
  const { spectrumAt, powersOf, addWindow } = createAnalyser(channels, size);
  const hop = Math.round(size / OVERLAP);
  const output = silence(channels.length, frames);
  const [lead, turned, ...spectra] = silence(4, 2 * size);
  const [turns, powers, leadPowers] = [0, 1, 2].map(
    () => new Float64Array(size / 2),
  );

  for (let at = hop - size; at < frames; at += hop) {
    const [now, before] = spectra.reverse();
    const start =
      Math.round(((at + size / 2) * channels[0].length) / frames) - size / 2;
    powersOf(spectrumAt(start, now), powers);
    // The window that would have come before this one, were nothing stretched.
    powersOf(spectrumAt(start - hop, lead), leadPowers);
    eachPeak(powers, (peak, from, to) => {
      const attack = powers[peak] > ATTACK * leadPowers[peak];
      const turn = attack
        ? 0
        : wrapped(turns[peak] + phaseGap(before, lead, peak));
      const cos = Math.cos(turn);
      const sin = Math.sin(turn);
      for (let bin = from; bin <= to; bin++) {
        turns[bin] = turn;
        turnBin(turned, now, 2 * bin, cos, sin);
        turnBin(turned, now, 2 * (size - bin), cos, -sin);
      }
    });
    addWindow(output, at, turned, OVERLAP);
  }
  return output;
}
