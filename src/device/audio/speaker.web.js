/**
 * speaker.web.js
 * Sound output in a browser, for player.js, and the autoplay rule: a page is
 * silent until it has been tapped.
 */

import { MEGABYTE } from "../../../core/limits";
import { readAudio } from "../files/audioFiles";
import { decodeToBuffer } from "./audioDecoder";

// A voice weighs its decoded bytes. This is about 48 stereo sounds of 5 s.
export const BUDGET = 96 * MEGABYTE;

// A browser that refuses to start never says so: the request just stays open.
const UNTAPPED_WAIT_MS = 300;
const TAPPED_WAIT_MS = 3000;

const listeners = new Set();
let context;
let refused = false;

const wasTapped = () => navigator.userActivation?.hasBeenActive ?? false;

export const isAudioBlocked = () =>
  context?.state !== "running" && (refused || !wasTapped());

let reported = isAudioBlocked();

function report() {
  if (context?.state === "running") refused = false;
  if (reported === isAudioBlocked()) return;
  reported = !reported;
  listeners.forEach((listener) => listener(reported));
}

// Safari starts a context only inside a tap, so any tap is used for that.
for (const type of ["pointerup", "keyup"]) {
  const onTap = () => {
    if (context && context.state !== "running") context.resume();
    report();
  };
  window.addEventListener(type, onTap, { capture: true });
}

export function onAudioBlockedChange(listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function openContext() {
  context ??= Object.assign(new AudioContext(), { onstatechange: report });
  return context;
}

export async function allowAudio() {
  if (openContext().state === "running") return;
  const wait = wasTapped() ? TAPPED_WAIT_MS : UNTAPPED_WAIT_MS;
  await Promise.race([
    context.resume(),
    new Promise((resolve) => setTimeout(resolve, wait)),
  ]);
  refused = context.state !== "running";
  report();
}

export async function wakeSpeaker() {
  await allowAudio();
  if (context.state !== "running") {
    throw new DOMException("Tap the page to allow sound.", "NotAllowedError");
  }
}

export async function loadClip({ bytes }) {
  const buffer = await decodeToBuffer(bytes, openContext());
  let source;
  return {
    weight:
      buffer.length * buffer.numberOfChannels * Float32Array.BYTES_PER_ELEMENT,
    start(onEnd) {
      source = new AudioBufferSourceNode(context, { buffer });
      source.onended = onEnd;
      source.connect(context.destination);
      source.start();
    },
    stop() {
      source.stop();
      source.disconnect();
    },
    release() {},
  };
}

export async function loadStored(path) {
  return loadClip({ bytes: await readAudio(path) });
}
