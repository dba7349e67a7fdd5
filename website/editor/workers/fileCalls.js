/**
 * fileCalls.js
 * The files worker encodes sounds, and reads and writes the editor's two kinds of archive.
 */

import mp3Wasm from "wasm-media-encoders/wasm/mp3?url";

import { audioName } from "../../../core/audio/audioName.js";
import { encodeWav } from "../../../core/audio/wav.js";
import { audioOf } from "../../studio/engine/audio.js";
import { createMp3Encoder } from "../../studio/engine/levelledMp3.js";
import { SAMPLE_RATE } from "../../studio/model/frames.js";
import { openLine } from "./rpc.js";

let encoder;

function loadEncoder() {
  encoder ??= createMp3Encoder(mp3Wasm).catch((error) => {
    encoder = null;
    throw error;
  });
  return encoder;
}

export const line = openLine(self, {
  // WebAssembly is only optimised once it has run, so the first export gets a rehearsal.
  async prepare() {
    const noise = () =>
      Float32Array.from({ length: SAMPLE_RATE }, () => Math.random() - 0.5);
    await (
      await loadEncoder()
    )(audioOf([noise(), noise()]));
  },

  async encodeMp3(audio) {
    const { bytes, durationMs } = await (await loadEncoder())(audio);
    return {
      file: new Blob([bytes], { type: "audio/mpeg" }),
      audioId: await audioName(bytes, "mp3"),
      durationMs,
    };
  },

  encodeWav: (audio, options) =>
    new Blob([encodeWav(audio, options)], { type: "audio/wav" }),

  archive: async (method, ...args) =>
    (await import("./archiveCalls.js"))[method](...args),
});
