/**
 * fft.js
 * Complex Fourier transforms by PFFFT, in WebAssembly. Numbers alternate real
 * and imaginary parts. Nothing is scaled, so there and back multiplies by the size.
 */

import loadPffft from "@echogarden/pffft-wasm/simd";

const [FORWARD, BACKWARD] = [0, 1];
const COMPLEX = 1;

const pffft = await loadPffft();
const plans = new Map();

function transform(direction, output, input) {
  const { length } = input;
  if (!plans.has(length)) {
    const setup = pffft._pffft_new_setup(length / 2, COMPLEX);
    const reserve = () => pffft._pffft_aligned_malloc(4 * length);
    plans.set(length, { setup, data: reserve(), work: reserve() });
  }
  const { setup, data, work } = plans.get(length);
  const numbers = pffft.HEAPF32.subarray(data / 4, data / 4 + length);
  numbers.set(input);
  pffft._pffft_transform_ordered(setup, data, data, work, direction);
  output.set(numbers);
  return output;
}

export const toSpectrum = (spectrum, wave) =>
  transform(FORWARD, spectrum, wave);
export const toWave = (wave, spectrum) => transform(BACKWARD, wave, spectrum);
