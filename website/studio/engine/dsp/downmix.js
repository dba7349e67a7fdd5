/**
 * downmix.js
 * Folds any number of channels down to two.
 */

import { mixInto, silence } from "../audio.js";

const HALF_POWER = Math.SQRT1_2;
// What each speaker gives to the left and right, as in ITU-R BS.775.
const SHARES = {
  L: [1, 0],
  R: [0, 1],
  C: [HALF_POWER, HALF_POWER],
  l: [HALF_POWER, 0],
  r: [0, HALF_POWER],
  _: [0, 0],
};
// Speaker order by channel count. Lower case is surround, `_` the subwoofer.
const LAYOUTS = {
  3: "LRC",
  4: "LRlr",
  5: "LRClr",
  6: "LRC_lr",
  7: "LRC_Clr",
  8: "LRC_lrlr",
};

export function downmix(channels) {
  if (channels.length <= 2) return channels;
  const layout = LAYOUTS[channels.length] ?? "LR".repeat(channels.length);
  const stereo = silence(2, channels[0].length);
  channels.forEach((samples, index) => {
    SHARES[layout[index]].forEach((share, side) => {
      if (share > 0) mixInto([stereo[side]], [samples], 0, share);
    });
  });
  return stereo;
}
