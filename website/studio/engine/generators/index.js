/**
 * index.js
 * Makes the sounds that model/generators.js describes.
 */

import { GENERATORS } from "../../model/generators.js";
import { clampParams } from "../../model/params.js";
import { audioOf, normalise, softenEdges, toRatio } from "../audio.js";
import { noise, oscillator, shaped } from "../dsp/oscillator.js";
import arcade from "./arcade.js";

// Leaves room to mix a few of them without clipping.
const PEAK = 0.5;

const SHAPES = {
  steady: () => 1,
  struck: (along) => Math.exp(-5.5 * along),
  swell: (along) => along * along,
};

function withShape(samples, { shape, duration }) {
  return shaped(samples, (time) => SHAPES[shape](time / duration));
}

const MAKERS = {
  tone(values) {
    const { wave, frequency, slide, duration } = values;
    const sliding = (time) => frequency * toRatio((slide * time) / duration);
    return withShape(oscillator(wave, duration, sliding), values);
  },
  noise: (values) => withShape(noise(values.colour, values.duration), values),
  arcade,
};

export function generate(id, values) {
  const { params } = GENERATORS.find((generator) => generator.id === id);
  const samples = MAKERS[id](clampParams(params, values));
  return audioOf(normalise(softenEdges([samples]), PEAK));
}
