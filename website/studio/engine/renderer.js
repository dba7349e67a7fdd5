/**
 * renderer.js
 * Turns a project into audio. Preview and export both come from here.
 *
 * A clip goes through three stages, each cached by what it depends on: playing
 * its source, colouring effects, then its shape with echo and reverb. Its place
 * and volume are applied only in the mix, so most edits redo little or nothing.
 */

import { levelling } from "../../../core/audio/loudness.js";
import { clamp } from "../../../core/clamp.js";
import { MEGABYTE } from "../../../core/limits.js";
import { clipsHeard, exportRange, remixRange } from "../model/exportWindow.js";
import { SAMPLE_RATE, toFrames } from "../model/frames.js";
import { findClip, NO_FADES } from "../model/project.js";
import {
  clipDuration,
  clipTail,
  heardRange,
  INSTANT,
} from "../model/timing.js";
import {
  amplify,
  audioOf,
  DECLICK_FRAMES,
  framesOf,
  mixInto,
  peakOf,
  silence,
  softenEdges,
  toGain,
} from "./audio.js";
import { createCache } from "./cache.js";
import { describeShape, withShape } from "./clipShape.js";
import { lowerUnder } from "./ducking.js";
import { sortEffects, withEffects } from "./effects/index.js";
import { findSounding } from "./findSounding.js";
import { playClip } from "./playClip.js";
import { createSourceReader } from "./sourceReader.js";
import { tameClicks } from "./voice/limiter.js";

const CACHE_BYTES = 96 * MEGABYTE;
// Up to this length a clip is rendered whole, whatever part is asked for.
const WHOLE_CLIP = toFrames(12);
// A longer one is rendered in whole seconds, from early enough for its filters
// and compressor to have settled.
const SETTLING = toFrames(0.5);
const LOOK_AHEAD = toFrames(0.2);

const isEmpty = (effects) => Object.keys(effects).length === 0;

/** The frames of a clip that are needed to hear its frames `from` to `to`. */
function spanFor(clip, from, to) {
  const frames = Math.max(1, toFrames(clipDuration(clip)));
  if (frames <= WHOLE_CLIP) return [0, frames];
  const second = (round, frame) => round(frame / SAMPLE_RATE) * SAMPLE_RATE;
  const lead = SETTLING + toFrames(clipTail(clip));
  const first = clamp(second(Math.floor, from - lead), 0, frames - 1);
  return [first, clamp(second(Math.ceil, to + LOOK_AHEAD), first + 1, frames)];
}

/**
 * `readSource(source, startFrame, frameCount)` resolves to the source's own
 * channels at its own rate. A source's ID must always mean the same audio.
 */
export function createRenderer({ readSource, cacheBytes = CACHE_BYTES }) {
  const remember = createCache(cacheBytes);
  const read = createSourceReader(readSource, remember);
  const readerFor = (project, clip) => (from, to) =>
    read(project.sources[clip.sourceId], from, to);

  function renderSpan(project, clip, from, to) {
    const { sourceId, offset, length, pitch, speed, reverse, loop } = clip;
    const { colouring, ringing } = sortEffects(clip.effects);
    const shape = describeShape(project, clip);
    const playing = [
      sourceId,
      offset,
      length,
      pitch,
      speed,
      reverse,
      loop?.skip,
      from,
      to,
    ];
    const played = () =>
      remember([playing], () =>
        playClip(readerFor(project, clip), clip, from, to),
      );
    const coloured = isEmpty(colouring)
      ? played
      : () =>
          remember([playing, colouring], async () =>
            withEffects(await played(), colouring, from),
          );
    return remember([playing, colouring, shape, ringing], async () => {
      const shaped = withShape(await coloured(), shape, from);
      return isEmpty(ringing) ? shaped : withEffects(shaped, ringing, from);
    });
  }

  async function sum(project, clips, { start, end }) {
    const first = toFrames(start);
    const frames = Math.max(0, toFrames(end - start));
    const volumes = new Map(
      project.tracks.map(({ id, volume }) => [id, volume]),
    );
    const stereo = clips.some(
      (clip) => project.sources[clip.sourceId].channelCount > 1,
    );
    const output = silence(stereo ? 2 : 1, frames);
    // One at a time, so that memory does not grow with the number of clips.
    for (const clip of clips) {
      const at = toFrames(clip.start) - first;
      const [from, to] = spanFor(clip, -at, frames - at);
      const channels = await renderSpan(project, clip, from, to);
      mixInto(
        output,
        channels,
        at + from,
        toGain(clip.gain + volumes.get(clip.trackId)),
      );
    }
    return output;
  }

  async function mix(project, clips, range) {
    const [voices, others] = [true, false].map((lowers) =>
      clips.filter((clip) => clip.lowersOthers === lowers),
    );
    if (voices.length === 0 || others.length === 0)
      return audioOf(await sum(project, clips, range));
    const voice = await sum(project, voices, range);
    const music = lowerUnder(await sum(project, others, range), voice);
    const [wider, other] = [music, voice].sort((a, b) => b.length - a.length);
    return audioOf(mixInto(wider, other, 0));
  }

  /** A mix that stands alone: faded, and eased where the range cuts into a clip. */
  async function excerpt(
    project,
    clips,
    range,
    { fadeIn, fadeOut } = NO_FADES,
  ) {
    const audio = await mix(project, clips, range);
    const heard = clips.map(heardRange);
    const ease = (cuts, fade) =>
      Math.max(
        heard.some(cuts) ? DECLICK_FRAMES : 0,
        Math.min(toFrames(fade), framesOf(audio)),
      );
    softenEdges(
      audio.channels,
      ease(({ start }) => start < range.start - INSTANT, fadeIn),
      ease(({ end }) => end > range.end + INSTANT, fadeOut),
    );
    return audio;
  }

  return {
    /** The raw mix between two times. It may pass full scale. */
    render: (project, range) => mix(project, clipsHeard(project, range), range),

    /** The finished, levelled sound, or null when nothing is audible. */
    async renderExport(project) {
      const range = exportRange(project);
      if (!range) return null;
      const clips = clipsHeard(project, range);
      const audio = await excerpt(project, clips, range, project.fades);
      const mixPeak = peakOf(audio);
      tameClicks(audio);
      const levels = levelling(audio);
      amplify(audio.channels, toGain(levels.gainDb));
      return { audio, ...range, ...levels, mixPeak };
    },

    /** What is remixed of a clip, as if it were alone at full track volume. */
    renderClip(
      project,
      id,
      range = remixRange(project, findClip(project, id)),
    ) {
      const clip = findClip(project, id);
      const alone = {
        ...project,
        clips: [clip],
        tracks: [{ id: clip.trackId, volume: 0 }],
      };
      return excerpt(alone, [clip], range);
    },

    /** The times between which a clip is not silent, or null. */
    findSound(project, id) {
      const clip = findClip(project, id);
      return findSounding(readerFor(project, clip), clip);
    },
  };
}
