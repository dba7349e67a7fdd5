/**
 * voices.js
 * One-click voices. Each is only a set of ordinary clip settings, so that all
 * of it can be adjusted afterwards.
 */

import { clampEffects } from "./effects.js";

function voice(id, label, emoji, { pitch = 0, speed = 1, ...effects }) {
  return { id, label, emoji, pitch, speed, effects: clampEffects(effects) };
}

export const VOICES = [
  voice("chipmunk", "Chipmunk", "🐿️", { pitch: 9, speed: 1.25 }),
  voice("giant", "Giant", "🗿", {
    pitch: -7,
    speed: 0.85,
    eq: { low: 4, high: 3 },
    reverb: { decay: 0.9, mix: 15 },
  }),
  voice("robot", "Robot", "🤖", {
    ringMod: { frequency: 50 },
    echo: { delay: 9, feedback: 72, level: 80 },
  }),
  voice("telephone", "Telephone", "☎️", {
    distortion: { drive: 12, mix: 60 },
    filter: { lowCut: 450, highCut: 3000, resonance: 20 },
    compressor: { ratio: 6 },
  }),
  voice("cave", "Cave", "🦇", {
    echo: { delay: 230, feedback: 35, level: 35 },
    reverb: { decay: 3, damping: 55, mix: 40 },
  }),
  voice("underwater", "Underwater", "🐠", {
    pitch: -1,
    vibrato: { rate: 8, depth: 2 },
    filter: { highCut: 650, resonance: 55 },
    reverb: { decay: 0.8, damping: 90, mix: 30 },
  }),
  voice("monster", "Monster", "👹", {
    pitch: -10,
    speed: 0.9,
    ringMod: { frequency: 28, mix: 45 },
    distortion: { drive: 22, mix: 55 },
    reverb: { decay: 1.2, mix: 20 },
  }),
  voice("alien", "Alien", "👽", {
    pitch: 4,
    vibrato: { rate: 13, depth: 1.5 },
    ringMod: { frequency: 520, mix: 50 },
    echo: { delay: 45, feedback: 45, level: 40 },
  }),
  voice("ghost", "Ghost", "👻", {
    pitch: 2,
    speed: 0.7,
    vibrato: { rate: 4.5, depth: 1.4 },
    filter: { lowCut: 300, highCut: 6000 },
    reverb: { decay: 3.5, damping: 25, mix: 55 },
  }),
  voice("megaphone", "Megaphone", "📣", {
    distortion: { drive: 30 },
    filter: { lowCut: 700, highCut: 3800, resonance: 45 },
    echo: { delay: 110, feedback: 15, level: 25 },
  }),
  voice("arcade", "8-bit", "👾", {
    pitch: 2,
    bitCrush: { bits: 5, rate: 4500 },
  }),
  voice("stadium", "Stadium", "🏟️", {
    pitch: -2,
    eq: { low: 3, mid: 3 },
    compressor: { ratio: 6 },
    echo: { delay: 380, feedback: 30, level: 40 },
    reverb: { decay: 2, mix: 20 },
  }),
  voice("slowMotion", "Slow motion", "🐌", { pitch: -12, speed: 0.5 }),
  voice("nextDoor", "Next door", "🚪", {
    filter: { highCut: 420 },
    reverb: { decay: 0.5, damping: 80, mix: 35 },
  }),
];
