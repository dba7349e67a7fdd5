/**
 * spectrum.js
 * Spectra of tapered windows. Left and right go through one complex transform
 * as its real and imaginary parts, so a frequency is bin `k` with `size - k`.
 */

import { toSpectrum, toWave } from "./fft.js";

const squared = (real, imaginary) => real * real + imaginary * imaginary;

function fillSide(window, side, samples, start, taper) {
  const end = Math.min(taper.length, samples.length - start);
  for (let i = Math.max(0, -start); i < end; i++) {
    window[2 * i + side] = samples[start + i] * taper[i];
  }
}

function addSide(samples, at, wave, side, taper, gain) {
  const end = Math.min(taper.length, samples.length - at);
  for (let i = Math.max(0, -at); i < end; i++) {
    samples[at + i] += wave[2 * i + side] * taper[i] * gain;
  }
}

export function createAnalyser([left, right], size) {
  const taper = Float32Array.from(
    { length: size },
    (_, i) => Math.sin((Math.PI * i) / size) ** 2,
  );
  const window = new Float32Array(2 * size);

  /** The spectrum of the window from frame `start`, silent outside the sound. */
  function spectrumAt(start, spectrum = new Float32Array(2 * size)) {
    window.fill(0);
    fillSide(window, 0, left, start, taper);
    if (right) fillSide(window, 1, right, start, taper);
    return toSpectrum(spectrum, window);
  }

  /** The power of both channels together at each frequency. */
  function powersOf(spectrum, powers = new Float64Array(size / 2)) {
    for (let bin = 1; bin < powers.length; bin++) {
      const up = 2 * bin;
      const down = 2 * (size - bin);
      powers[bin] =
        (squared(spectrum[up], spectrum[up + 1]) +
          squared(spectrum[down], spectrum[down + 1])) /
        2;
    }
    return powers;
  }

  /** Adds a spectrum's window to `output` at frame `at`, as one of `overlap` that cover it. */
  function addWindow(output, at, spectrum, overlap) {
    toWave(window, spectrum);
    // The squares of the overlapping tapers add up to 3/8 each.
    const gain = 1 / ((3 / 8) * overlap * size);
    output.forEach((samples, side) =>
      addSide(samples, at, window, side, taper, gain),
    );
  }

  return { spectrumAt, powersOf, addWindow };
}
