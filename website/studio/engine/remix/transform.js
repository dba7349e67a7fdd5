/**
 * transform.js
 * Runs the remix effects that model/transforms.js describes.
 */

import { clampParams } from "../../model/params.js";
import { TRANSFORMS } from "../../model/transforms.js";
import { audioOf } from "../audio.js";
import stutter from "../effects/stutter.js";
import tapeStop from "../effects/tapeStop.js";

const PROCESSORS = { stutter, tapeStop };

export function transform(audio, id, values) {
  const { params } = TRANSFORMS.find((other) => other.id === id);
  return audioOf(PROCESSORS[id](audio.channels, clampParams(params, values)));
}
