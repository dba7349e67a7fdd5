/**
 * clipEffects.js
 * Turning a clip's effects on and off, and giving it a voice.
 */

import { patchClip } from "./changes.js";
import { clampEffects, findEffect } from "./effects.js";
import { clampParams } from "./params.js";
import { atSpeed } from "./reshape.js";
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

/** Replaces the clip's pitch, speed and effects. Null makes it plain. */
export function applyVoice(project, id, voiceId) {
  const voice = [PLAIN, ...VOICES].find((other) => other.id === voiceId);
  if (!voice) return project;
  return patchClip(project, id, (clip) => ({
    ...atSpeed(clip, voice.speed),
    pitch: voice.pitch,
    effects: voice.effects,
    voice: voice.id,
  }));
}
