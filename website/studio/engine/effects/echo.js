/**
 * echo.js
 * A feedback delay whose repeats grow a little duller each time round.
 */

import { toFrames } from "../../model/frames.js";
import { NEVER_ZERO } from "../dsp/biquad.js";
import { paceForCutoff } from "../dsp/smoothing.js";

const DULLING = paceForCutoff(7000);

export default function echo(channels, { delay, feedback, level }) {
  const [again, wet] = [feedback / 100, level / 100];
  for (const samples of channels) {
    const line = new Float32Array(toFrames(delay / 1000));
    let dulled = 0;
    for (let i = 0, at = 0; i < samples.length; i++) {
      const repeat = line[at];
      dulled += (repeat + NEVER_ZERO - dulled) * DULLING;
      line[at] = samples[i] + dulled * again;
      samples[i] += repeat * wet;
      if (++at === line.length) at = 0;
    }
  }
}
