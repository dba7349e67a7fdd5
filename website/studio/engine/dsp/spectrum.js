/**
 * spectrum.js
 * Spectra of tapered windows. Left and right go through one complex transform
 * as its real and imaginary parts, so a frequency is bin `k` with `size - k`.
 */

import FFT from "fft.js";

const squared = (real, imaginary) => real * real + imaginary * imaginary;

function fillSide(window, side, samples, start, taper) {
  const end = Math.min(taper.length, samples.length - start);
  for (let i = Math.max(0, -start); i < end; i++) {
    window[2 * i + side] = samples[start + i] * taper[i];
  }
}

export function createAnalyser([left, right], size) {
  const fft = new FFT(size);
  const taper = Float64Array.from(
    { length: size },
    (_, i) => Math.sin((Math.PI * i) / size) ** 2,
  );
  const window = new Float64Array(2 * size);

  /** The spectrum of the window from frame `start`, silent outside the sound. */
  function spectrumAt(start, spectrum = new Float64Array(2 * size)) {
    window.fill(0);
    fillSide(window, 0, left, start, taper);
    if (right) fillSide(window, 1, right, start, taper);
    fft.transform(spectrum, window);
    return spectrum;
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

  return { fft, taper, spectrumAt, powersOf };
}
