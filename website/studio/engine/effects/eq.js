/**
 * eq.js
 * Three-band EQ: two shelves and a broad bell between them.
 */

import { highShelf, lowShelf, peaking, runFilters } from "../dsp/biquad.js";

export default function eq(channels, { low, mid, high }) {
  runFilters(channels, [
    lowShelf(250, low),
    peaking(1000, mid, 0.7),
    highShelf(4000, high),
  ]);
}
