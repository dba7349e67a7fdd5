/**
 * ClipWave.jsx
 * The visible part of a clip's waveform, shaped by its volume, fades and envelope.
 * Props: clip, fadeIn, fadeOut, from (seconds into the clip), width, scale
 * (pixels a second), ink, showsEnvelope, className.
 */

import { useLayoutEffect, useRef } from "react";

import colors from "../../../src/constants/colors.js";
import { extremesBetween } from "../audio/peaks.js";
import { useWaveforms, wantWaveformAt } from "../audio/sources.js";
import { envelopeGainAt, MAX_ENVELOPE_GAIN } from "../model/envelope.js";
import { fadeGain } from "../model/fades.js";
import { clamp } from "../model/params.js";
import { clipDuration, passDuration, sourceTimeAt } from "../model/timing.js";
import { drawWave, freshContext } from "../utils/drawing.js";

const HEIGHT = 60;
const MIN_PASS_PIXELS = 6;

function strokeCurve(context, fromX, toX, heightAt) {
  context.beginPath();
  for (let x = fromX; x < toX; x += 2)
    context.lineTo(x, (1 - heightAt(x)) * HEIGHT);
  context.lineTo(toX, (1 - heightAt(toX)) * HEIGHT);
  context.stroke();
}

function draw(
  canvas,
  peaks,
  { clip, fadeIn, fadeOut, from, width, scale, ink, showsEnvelope },
) {
  const context = freshContext(canvas, width, HEIGHT);
  const duration = clipDuration(clip);
  const timeOf = (x) => from + x / scale;
  const xAt = (time) => clamp((time - from) * scale, 0, width);
  const ramp = (seconds, length) =>
    length > 0 ? fadeGain(clamp(seconds / length, 0, 1)) : 1;
  const rising = (x) => ramp(timeOf(x), fadeIn);
  const falling = (x) => ramp(duration - timeOf(x), fadeOut);
  const enveloped = (x) => envelopeGainAt(clip.envelope, timeOf(x));
  const volume = 10 ** (clip.gain / 20);
  const step = (clip.speed / scale) * (clip.reverse ? -1 : 1);

  context.fillStyle = ink;
  drawWave(context, width, HEIGHT, (x) => {
    if (!peaks) return [0, 0];
    const time = sourceTimeAt(clip, timeOf(x));
    const [low, high] = extremesBetween(peaks, time, time + step);
    const gain = volume * rising(x) * falling(x) * enveloped(x);
    return [low * gain, high * gain];
  });

  context.strokeStyle = context.fillStyle = colors.text;
  const pass = passDuration(clip);
  if (clip.loop && pass * scale > MIN_PASS_PIXELS) {
    const first = pass - ((clip.loop.skip + from) % pass);
    for (let x = first * scale; x < width - 1; x += pass * scale)
      context.fillRect(x, 0, 1, 8);
  }
  if (fadeIn > 0) strokeCurve(context, 0, xAt(fadeIn), rising);
  if (fadeOut > 0)
    strokeCurve(context, xAt(duration - fadeOut), width, falling);
  if (showsEnvelope || clip.envelope.length > 0) {
    context.lineWidth = showsEnvelope ? 2 : 1;
    strokeCurve(context, 0, width, (x) => enveloped(x) / MAX_ENVELOPE_GAIN);
  }
}

export default function ClipWave({ className, ...shape }) {
  const canvas = useRef();
  const { clip, from } = shape;
  const waveform = useWaveforms((all) => all[clip.sourceId]);

  useLayoutEffect(() => {
    wantWaveformAt(clip.sourceId, sourceTimeAt(clip, from));
    draw(canvas.current, waveform?.peaks, shape);
  });

  return <canvas ref={canvas} className={className} />;
}
