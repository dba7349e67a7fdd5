/**
 * envelope.js
 * A clip's volume envelope: points joined by straight lines, level before the
 * first and after the last.
 */

import { clamp } from "../../../core/clamp.js";
import { patchClip } from "./changes.js";
import { clipDuration, INSTANT } from "./timing.js";

export const MAX_ENVELOPE_GAIN = 2;

export function envelopeGainAt(envelope, time) {
  if (envelope.length === 0) return 1;
  const next = envelope.findIndex((point) => point.time > time);
  if (next <= 0) return envelope.at(next).gain;
  const [from, to] = [envelope[next - 1], envelope[next]];
  const along = (time - from.time) / (to.time - from.time);
  return clamp(from.gain + (to.gain - from.gain) * along, 0, MAX_ENVELOPE_GAIN);
}

/** The same curve between `from` and `to`, with time counted from `from`. */
export function cropEnvelope(envelope, from, to) {
  const edge = (time) => ({ time, gain: envelopeGainAt(envelope, time) });
  return [
    ...(envelope[0]?.time < from ? [edge(from)] : []),
    ...envelope.filter(({ time }) => time >= from && time <= to),
    ...(envelope.at(-1)?.time > to ? [edge(to)] : []),
  ].map(({ time, gain }) => ({ time: time - from, gain }));
}

function within({ time, gain }, earliest, latest) {
  return {
    time: clamp(time, earliest, latest),
    gain: clamp(gain, 0, MAX_ENVELOPE_GAIN),
  };
}

export function addEnvelopePoint(project, id, point) {
  return patchClip(project, id, (clip) => ({
    envelope: [...clip.envelope, within(point, 0, clipDuration(clip))].sort(
      (a, b) => a.time - b.time,
    ),
  }));
}

/**
 * Adds a point that bends the line only within `part`, a `{from, to}` in the
 * clip: on a side with no point, that end is pinned where it is.
 */
export function drawEnvelopePoint(project, id, point, { from, to }) {
  const { envelope } = project.clips.find((clip) => clip.id === id);
  const pins = [from, to].filter((end) =>
    envelope.every(({ time }) => (time - end) * (time - point.time) > INSTANT),
  );
  return [
    ...pins.map((time) => ({ time, gain: envelopeGainAt(envelope, time) })),
    point,
  ].reduce((next, added) => addEnvelopePoint(next, id, added), project);
}

/** A point stays between its neighbours, so its index holds during a drag. */
export function moveEnvelopePoint(project, id, index, point) {
  return patchClip(project, id, (clip) => ({
    envelope: clip.envelope.map((old, at, all) =>
      at === index
        ? within(
            { ...old, ...point },
            all[at - 1]?.time ?? 0,
            all[at + 1]?.time ?? clipDuration(clip),
          )
        : old,
    ),
  }));
}

export function removeEnvelopePoint(project, id, index) {
  return patchClip(project, id, (clip) => ({
    envelope: clip.envelope.filter((_, at) => at !== index),
  }));
}

export function clearEnvelope(project, id) {
  return patchClip(project, id, () => ({ envelope: [] }));
}
