/**
 * output.js
 * The speakers. One thing plays at a time: starting another stops the last.
 */

export const SWITCH_SECONDS = 0.008;

const buffers = new WeakMap();
let context;
let stopOwner;

/** Call it in a tap or key press, where browsers allow sound to start. */
export function speakers() {
  context ??= new AudioContext({ latencyHint: "interactive" });
  if (context.state !== "running") context.resume();
  return context;
}

/** Stops whatever else plays. `stop` is called when the next one takes over. */
export function takeSpeakers(stop) {
  const previous = stopOwner;
  stopOwner = stop;
  if (previous !== stop) previous?.();
}

export function bufferOf(audio) {
  if (!buffers.has(audio)) {
    const { sampleRate, channels } = audio;
    const buffer = new AudioBuffer({
      sampleRate,
      length: Math.max(1, channels[0].length),
      numberOfChannels: channels.length,
    });
    channels.forEach((samples, number) =>
      buffer.copyToChannel(samples, number),
    );
    buffers.set(audio, buffer);
  }
  return buffers.get(audio);
}

/** Plays a part of `audio`. Gives `{node, stop}`; stopping fades out, so it never clicks. */
export function startSound(audio, options = {}) {
  const output = speakers();
  const { when = output.currentTime, offset = 0, seconds } = options;
  const { fadeIn = 0, fadeOut = 0, loop = false } = options;
  const node = new AudioBufferSourceNode(output, {
    buffer: bufferOf(audio),
    loop,
  });
  const fader = new GainNode(output);
  const muter = new GainNode(output);
  node.connect(fader).connect(muter).connect(output.destination);
  if (fadeIn > 0) {
    fader.gain.setValueAtTime(0, when);
    fader.gain.linearRampToValueAtTime(1, when + fadeIn);
  }
  if (fadeOut > 0) {
    fader.gain.setValueAtTime(1, when + Math.max(fadeIn, seconds - fadeOut));
    fader.gain.linearRampToValueAtTime(0, when + Math.max(fadeIn, seconds));
  }
  node.start(when, offset, seconds);
  return {
    node,
    stop() {
      const now = output.currentTime;
      muter.gain.setValueAtTime(1, now);
      muter.gain.linearRampToValueAtTime(0, now + SWITCH_SECONDS);
      node.onended = null;
      node.stop(now + SWITCH_SECONDS);
    },
  };
}
