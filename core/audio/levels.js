/**
 * levels.js
 * How high the samples of `{sampleRate, channels: Float32Array[]}` reach.
 */

// Keeps feedback from decaying into subnormal numbers, which are very slow.
export const NEVER_ZERO = 1e-20;

export const toGain = (decibels) => 10 ** (decibels / 20);
export const toDecibels = (gain) => 20 * Math.log10(gain);

/** The peak of each block of `size` frames, in whichever channel it lies. */
export function blockPeaks(channels, size) {
  const frames = channels[0].length;
  const peaks = new Float32Array(Math.ceil(frames / size));
  for (const samples of channels) {
    for (let block = 0; block < peaks.length; block++) {
      const end = Math.min(frames, (block + 1) * size);
      let peak = peaks[block];
      // No calls here, as Hermes interprets every one.
      for (let i = block * size; i < end; i++) {
        const sample = samples[i];
        if (sample > peak) peak = sample;
        else if (-sample > peak) peak = -sample;
      }
      peaks[block] = peak;
    }
  }
  return peaks;
}

export const peakOf = ({ channels }) =>
  blockPeaks(channels, channels[0].length || 1)[0] ?? 0;
