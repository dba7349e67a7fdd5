/**
 * recorder.js
 * One take from the microphone, with its limits. The microphone twins record;
 * whichever way a take ends, the microphone is let go.
 */

import { UserError } from "../../../core/errors";
import { MAX_SOUND_MS } from "../../../core/limits";
import { createQueue } from "../../utils/queue";
import { findTake, openSound } from "./clips";
import { openMicrophone } from "./microphone";
import { stopAudio } from "./player";

// Anything shorter is a slip of the finger.
const MIN_TAKE_MS = 400;

// A take waits for the one before to let go of the microphone.
const inTurn = createQueue();

async function capture(ending, end, onProgress) {
  stopAudio();
  let recordedMs = 0;
  const microphone = await openMicrophone({
    onProgress({ elapsedMs, level }) {
      recordedMs = elapsedMs;
      if (elapsedMs >= MAX_SOUND_MS) end("stop");
      else onProgress({ elapsedMs, level });
    },
    onInterrupted: () => end("stop"),
  });
  const how = await ending;
  const keep = how === "stop" && recordedMs >= MIN_TAKE_MS;
  const bytes = await microphone.close({ keep });
  if (how === "cancel") return null;
  const source = bytes && openSound(bytes);
  if (source) return { source, range: await findTake(source) };
  throw new UserError(
    "That recording was too short.",
    "Tap Record, make your sound, then tap Stop.",
  );
}

/**
 * Starts a take, and gives `{stop, cancel, result}` at once. `onProgress` hears
 * `{elapsedMs, level}`, with the level from 0 to 1 of full scale. `result` gives
 * `{source, range}` (see clips.js), or null after `cancel`. It rejects with a
 * UserError, whose `denied` is true if the permission is missing.
 */
export function startRecording({ onProgress }) {
  let end;
  const ending = new Promise((resolve) => (end = resolve));
  const result = inTurn(() => capture(ending, end, onProgress));
  return { stop: () => end("stop"), cancel: () => end("cancel"), result };
}
