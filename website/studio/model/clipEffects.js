/**
 * clipEffects.js
 * Turning a clip's effects on and off, and giving it a voice.
 */

import { patch, patchClip } from "./changes.js";
import { clampEffects, findEffect } from "./effects.js";
import { clampParams } from "./params.js";
import { atSpeed } from "./reshape.js";
import { retimeClip } from "./retime.js";
import { VOICES } from "./voices.js";

const PLAIN = { id: null, pitch: 0, speed: 1, effects: {} };

/** Turns an effect on, or changes some of its values. */
export function setEffect(project, id, effectId, values = {}) {
  const effect = findEffect(effectId);
  if (!effect) return project;
  return patchClip(project, id, ({ effects }) => ({
    effects: clampEffects({
      ...effects,
      [effectId]: clampParams(effect.params, values, effects[effectId]),
    }),
  }));
}

export function removeEffect(project, id, effectId) {
  return patchClip(project, id, ({ effects }) => ({
    effects: clampEffects({ ...effects, [effectId]: null }),
  }));
}

const findVoice = (id) => [PLAIN, ...VOICES].find((voice) => voice.id === id);

/** True if the clip's pitch, speed or effects are not just those of its voice. */
export function isAdjusted(clip) {
  const { pitch, speed, effects } = findVoice(clip.voice) ?? PLAIN;
  return patch(clip, { pitch, speed, effects }) !== clip;
}

/** Replaces the clip's pitch, speed and effects. Null makes it plain. */
export function applyVoice(project, id, voiceId) {
  const voice = findVoice(voiceId);
  if (!voice) return project;
  return retimeClip(project, id, (clip) => ({
    ...atSpeed(clip, voice.speed),
    pitch: voice.pitch,
    effects: voice.effects,
    voice: voice.id,
  }));
}
