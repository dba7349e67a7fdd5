/**
 * surprise.js
 * "Surprise me": variations of a sound. The seed takes the ideas in turn and
 * decides their details.
 */

import { clamp } from "../../../../core/clamp.js";
import { MAX_EXPORT } from "../../model/exportWindow.js";
import { toFrames } from "../../model/frames.js";
import { createPattern } from "../../model/pattern.js";
import { VOICES } from "../../model/voices.js";
import {
  amplify,
  audioOf,
  copyFrames,
  join,
  mixInto,
  normalise,
  peakOf,
  silence,
  softenEdges,
  toRatio,
} from "../audio.js";
import { withEffects } from "../effects/index.js";
import pitchAndSpeed from "../effects/pitchAndSpeed.js";
import reverse from "../effects/reverse.js";
import stutter from "../effects/stutter.js";
import tapeStop from "../effects/tapeStop.js";
import trimSilence from "../effects/trimSilence.js";
import { createRandom } from "../random.js";
import { renderPattern } from "./sequencer.js";
import { cutSlice, sliceAtOnsets, sliceEvenly } from "./slices.js";

// The steps that play, of sixteen.
const RHYTHMS = [
  [0, 3, 6, 8, 11, 14],
  [0, 2, 4, 7, 8, 10, 12, 13, 14],
  [0, 3, 4, 6, 8, 10, 11, 12],
  [0, 1, 2, 4, 6, 8, 9, 10, 12],
];
// Each note is [semitones, length in beats].
const TUNES = [
  [
    [0, 1],
    [4, 1],
    [7, 1],
    [12, 2],
    [7, 1],
    [12, 4],
  ],
  [
    [3, 2],
    [2, 2],
    [1, 2],
    [0, 5],
  ],
  [
    [0, 1],
    [0, 1],
    [0, 1],
    [-4, 5],
  ],
  [
    [5, 2],
    [0, 1],
    [0, 1],
    [2, 2],
    [0, 4],
    [4, 2],
    [5, 3],
  ],
];
const CHORDS = [
  [0, 4, 7],
  [-12, 0, 7],
  [-5, 0, 3],
  [-12, 0, 4, 12],
];

const played = (channels, settings) =>
  softenEdges(pitchAndSpeed(channels, settings));
const taped = (channels, pitch) =>
  played(channels, { pitch, speed: toRatio(pitch) });

function firstSeconds(channels, seconds) {
  return softenEdges(
    copyFrames(channels, 0, Math.min(channels[0].length, toFrames(seconds))),
    0,
  );
}

function slicesOf(channels) {
  const found = sliceAtOnsets(audioOf(channels), { max: 8 });
  return found.length >= 3 ? found : sliceEvenly(audioOf(channels), 4);
}

/** The liveliest slice, to use as an instrument. */
function hookOf(channels) {
  const audio = audioOf(channels);
  return sliceAtOnsets(audio, { sensitivity: 30, max: 6 })
    .map((slice) => cutSlice(audio, slice))
    .reduce((best, other) => (peakOf(other) > peakOf(best) ? other : best))
    .channels;
}

// Each gives [label, channels].
const IDEAS = [
  function beat(channels, random) {
    const slices = slicesOf(channels);
    const rhythm = random.pick(RHYTHMS);
    const blank = createPattern();
    const pick = (step) =>
      step % 8 === 0 ? 0 : Math.floor(random() * slices.length);
    const pattern = {
      tempo: Math.round(random.between(96, 132)),
      swing: random.pick([0, 0, 35]),
      bars: 2,
      steps: blank.steps.map((_, step) =>
        rhythm.includes(step) ? [pick(step)] : [],
      ),
    };
    const tight = slices.map(({ start, end }) => ({
      start,
      end: Math.min(end, start + 0.3),
    }));
    return [
      `Beat at ${pattern.tempo}`,
      renderPattern(audioOf(channels), tight, pattern).channels,
    ];
  },
  function voice(channels, random) {
    const { label, pitch, speed, effects } = random.pick(VOICES);
    const stuttered = stutter(channels, {
      position: 0,
      size: random.between(90, 170),
      repeats: random.pick([2, 3, 4]),
    });
    return [
      `${label} stutter`,
      withEffects(played(stuttered, { pitch, speed }), effects),
    ];
  },
  function tune(channels, random) {
    const hook = firstSeconds(hookOf(channels), 0.8);
    const beat = random.between(0.13, 0.18);
    const notes = random.pick(TUNES).map(([pitch, beats]) => {
      const note = firstSeconds(played(hook, { pitch }), beats * beat);
      return copyFrames(note, 0, toFrames(beats * beat));
    });
    return [
      "Little tune",
      withEffects(join(notes), { reverb: { decay: 0.8, mix: 18 } }),
    ];
  },
  function powerCut(channels, random) {
    const racing = taped(channels, random.between(0, 4));
    return [
      "Power cut",
      tapeStop(firstSeconds(racing, 8), { time: random.between(0.7, 1.6) }),
    ];
  },
  function choir(channels, random) {
    const output = silence(channels.length, channels[0].length);
    random.pick(CHORDS).forEach((pitch, index) => {
      mixInto(output, played(channels, { pitch }), index * toFrames(0.008));
    });
    const hall = { reverb: { decay: random.between(1.2, 2.4), mix: 35 } };
    return ["Choir", withEffects(softenEdges(output, 0), hall)];
  },
  function buildUp(channels, random) {
    const hook = hookOf(channels);
    const [count, climb] = [random.pick([8, 10, 12]), random.between(6, 14)];
    const roll = Array.from({ length: count }, (_, i) => {
      const seconds = 0.26 * 0.2 ** (i / count);
      const hit = taped(firstSeconds(hook, seconds * 2), (climb * i) / count);
      return copyFrames(firstSeconds(hit, seconds), 0, toFrames(seconds));
    });
    const drop = withEffects(taped(channels, random.pick([0, -3, -5])), {
      distortion: { drive: 14 },
      eq: { low: 6 },
    });
    return [
      "Build and drop",
      join([...roll, silence(1, toFrames(0.18)), drop]),
    ];
  },
  function rewind(channels, random) {
    const opening = firstSeconds(channels, 3);
    const back = amplify(reverse(taped(opening, random.between(14, 22))), 0.7);
    return [
      "Slow replay",
      join([opening, back, taped(opening, -random.between(5, 9))]),
    ];
  },
  function haunting(channels, random) {
    const decay = random.between(1.2, 2.2);
    const backwards = reverse(firstSeconds(channels, 7));
    const swelling = reverse(
      withEffects(backwards, { reverb: { decay, mix: 65 } }),
    );
    return [
      "Haunted",
      played(trimSilence(swelling), { pitch: -random.between(1, 5) }),
    ];
  },
];

/** `{label, audio}`: as loud as the original at its peak, and at most 10 s. */
export function surprise(audio, seed) {
  const idea = IDEAS[Math.abs(seed | 0) % IDEAS.length];
  const [label, channels] = idea(
    trimSilence(audio.channels),
    createRandom(seed),
  );
  const peak = clamp(peakOf(audio), 0, 1);
  return {
    label,
    audio: audioOf(normalise(firstSeconds(channels, MAX_EXPORT), peak)),
  };
}
