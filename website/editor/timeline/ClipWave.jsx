/**
 * ClipWave.jsx
 * The visible part of a clip's waveform, shaped by its volume, fades and envelope.
 * A quiet source is drawn larger than it is.
 * It is SVG because a canvas for each clip would be a layer for each, and
 * dozens of layers slow every frame.
 * Props: clip, its `clipFades`, from (seconds into the clip), width, scale
 * (pixels a second), ink, showsEnvelope, className.
 */

import { useEffect, useMemo } from "react";

import { clamp } from "../../../core/clamp.js";
import {
  envelopeGainAt,
  MAX_ENVELOPE_GAIN,
} from "../../studio/model/envelope.js";
import { rampGain } from "../../studio/model/fades.js";
import {
  clipDuration,
  passDuration,
  sourceTimeAt,
} from "../../studio/model/timing.js";
import { extremesBetween, magnification } from "../audio/peaks.js";
import { noteDrawn, useWaveforms } from "../audio/sources.js";

// Heights are in thousandths of the box, so that whole numbers are fine enough.
const HEIGHT = 1000;
const MIDDLE = HEIGHT / 2;
const THINNEST = 8;
const NOTCH = 130;
const MIN_PASS_PIXELS = 6;

/** `extremesAt(x)` gives `[lowest, highest]`, full scale being 1. */
function outline(width, extremesAt) {
  const reach = (level) => Math.round(clamp(level * MIDDLE, THINNEST, MIDDLE));
  let top = "";
  let bottom = "";
  for (let x = 0; x <= width; x++) {
    const [low, high] = extremesAt(x);
    top += ` ${x} ${MIDDLE - reach(high)}`;
    bottom = ` ${x} ${MIDDLE + reach(-low)}${bottom}`;
  }
  return top + bottom;
}

function curve(fromX, toX, shareAt) {
  if (toX <= fromX) return "";
  const point = (x) =>
    ` ${x.toFixed(1)} ${Math.round((1 - shareAt(x)) * HEIGHT)}`;
  let path = "M";
  for (let x = fromX; x < toX; x += 2) path += point(x);
  return path + point(toX);
}

/** A notch wherever a loop starts again. */
function notches(clip, from, width, scale) {
  const pass = passDuration(clip);
  let path = "";
  if (!clip.loop || pass * scale < MIN_PASS_PIXELS) return path;
  const first = pass - ((clip.loop.skip + from) % pass);
  for (let x = first * scale; x < width - 1; x += pass * scale)
    path += `M${x} 0v${NOTCH}`;
  return path;
}

export default function ClipWave({
  clip,
  fadeIn,
  fadeOut,
  before,
  after,
  from,
  width,
  scale,
  ink,
  showsEnvelope,
  className,
}) {
  const waveform = useWaveforms((all) => all[clip.sourceId]);
  const peaks = waveform?.peaks;
  const larger = useMemo(
    () => (waveform ? magnification(waveform.peaks) : 1),
    [waveform],
  );

  useEffect(() => {
    noteDrawn(clip.sourceId, sourceTimeAt(clip, from));
  });

  const duration = clipDuration(clip);
  const timeOf = (x) => from + x / scale;
  const xAt = (time) => clamp((time - from) * scale, 0, width);
  const inside = (seconds) => Math.max(0, seconds);
  const rising = (x) => rampGain(inside(timeOf(x)), fadeIn, before);
  const falling = (x) => rampGain(inside(duration - timeOf(x)), fadeOut, after);
  const enveloped = (x) => envelopeGainAt(clip.envelope, timeOf(x));
  const volume = 10 ** (clip.gain / 20) * larger;
  const step = (clip.speed / scale) * (clip.reverse ? -1 : 1);

  function extremesAt(x) {
    const time = sourceTimeAt(clip, timeOf(x));
    const [low, high] = extremesBetween(peaks, time, time + step);
    const gain = volume * rising(x) * falling(x) * enveloped(x);
    return [low * gain, high * gain];
  }

  const lines = [
    notches(clip, from, width, scale),
    curve(0, xAt(fadeIn), rising),
    curve(xAt(duration - fadeOut), fadeOut > 0 ? width : 0, falling),
    showsEnvelope || clip.envelope.length > 0
      ? curve(0, width, (x) => enveloped(x) / MAX_ENVELOPE_GAIN)
      : "",
  ];

  return (
    <svg
      className={className}
      viewBox={`0 0 ${width} ${HEIGHT}`}
      preserveAspectRatio="none"
      aria-hidden
    >
      {peaks && (
        <polygon data-waveform fill={ink} points={outline(width, extremesAt)} />
      )}
      <path
        fill="none"
        stroke="currentColor"
        strokeWidth={showsEnvelope ? 2 : 1}
        vectorEffect="non-scaling-stroke"
        d={lines.join("")}
      />
    </svg>
  );
}
