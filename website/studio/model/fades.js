/**
 * fades.js
 * The fades that are heard: a clip's own, or the crossfade where it overlaps
 * another clip on its track.
 */

import { envelopeGainAt } from "./envelope.js";
import { clipDuration, clipEnd, INSTANT } from "./timing.js";

// Straight lines between this many points follow a fade to within 0.02 dB.
const FADE_STEPS = 12;

const runs = new WeakMap();

/** An equal-power curve, so that a crossfade does not sag in the middle. */
export function fadeGain(along) {
  return Math.sin((along * Math.PI) / 2);
}

/** Each clip's `{trackId, start, end}`, which the touching pieces of one sound share. */
function runsOf(clips) {
  if (runs.has(clips)) return runs.get(clips);
  const [byId, latest] = [new Map(), new Map()];
  for (const clip of clips.toSorted((a, b) => a.start - b.start)) {
    const { trackId, start, added } = clip;
    const key = `${trackId} ${added}`;
    const goesOn = Math.abs(latest.get(key)?.end - start) < INSTANT;
    if (!goesOn) latest.set(key, { trackId, start });
    latest.get(key).end = clipEnd(clip);
    byId.set(clip.id, latest.get(key));
  }
  runs.set(clips, byId);
  return byId;
}

/** A sound that lies wholly within another is simply mixed with it. */
function crossfade(first, second) {
  const staggered =
    first.start < second.start - INSTANT && first.end < second.end - INSTANT;
  const overlap = first.end - second.start;
  return staggered && overlap > INSTANT ? overlap : 0;
}

/**
 * `{fadeIn, fadeOut}` as they are heard. Of a crossfade that a split has cut,
 * `before` seconds lie before the clip, or `after` seconds after it.
 */
export function clipFades(project, clip) {
  const all = runsOf(project.clips);
  const run = all.get(clip.id);
  const [before, after] = [clip.start - run.start, run.end - clipEnd(clip)];
  const { fadeIn, fadeOut } = clip;
  const fades = { fadeIn, fadeOut, before: 0, after: 0 };
  for (const other of all.values()) {
    if (other.trackId !== clip.trackId) continue;
    const rising = crossfade(other, run) - before;
    const falling = crossfade(run, other) - after;
    if (rising > fades.fadeIn) Object.assign(fades, { fadeIn: rising, before });
    if (falling > fades.fadeOut)
      Object.assign(fades, { fadeOut: falling, after });
  }
  return fades;
}

/** The gain `seconds` from a clip's edge, in a fade of which `beyond` lies past that edge. */
export function rampGain(seconds, fade, beyond = 0) {
  return seconds < fade ? fadeGain((seconds + beyond) / (fade + beyond)) : 1;
}

/** The same clip with any fade that `time` lies in as drawn volume, which can be cut. */
export function withFadeDrawn(clip, time) {
  const duration = clipDuration(clip);
  const rises = time < clip.fadeIn - INSTANT;
  if (!rises && time < duration - clip.fadeOut + INSTANT) return clip;
  const name = rises ? "fadeIn" : "fadeOut";
  const fromEdge = (seconds) => (rises ? seconds : duration - seconds);
  const steps = Array.from({ length: FADE_STEPS + 1 }, (_, step) =>
    Math.max(0, fromEdge((clip[name] * step) / FADE_STEPS)),
  );
  const envelope = [
    ...clip.envelope,
    ...steps.map((at) => ({
      time: at,
      gain: envelopeGainAt(clip.envelope, at),
    })),
  ]
    .sort((a, b) => a.time - b.time)
    .map((point) => ({
      ...point,
      gain:
        point.gain * rampGain(Math.max(0, fromEdge(point.time)), clip[name]),
    }));
  return { ...clip, [name]: 0, envelope };
}
