/**
 * useSoundDraft.js
 * The audio in the Sound editor: `{source, range, origin, name, key}`, or null.
 * It starts as the stored audio of `sound`, which has no `origin`.
 */

import { useEffect, useState } from "react";

import { lengthOf, wholeRange } from "../../../core/audio/trimRange";
import { cutClip, openSound } from "../../device/audio/clips";
import { readAudio } from "../../device/files/audioFiles";

export default function useSoundDraft(sound) {
  const filePath = sound?.filePath;
  const [draft, setDraft] = useState(null);
  const [loading, setLoading] = useState(Boolean(filePath));

  useEffect(() => {
    if (!filePath) return;
    readAudio(filePath)
      .then(openSound, () => null)
      .then((source) => {
        const stored = source && {
          source,
          range: wholeRange(source.durationMs),
        };
        setDraft((newer) => newer ?? stored);
        setLoading(false);
      });
  }, [filePath]);

  const changed = Boolean(
    draft && (draft.origin || lengthOf(draft.range) < draft.source.durationMs),
  );

  /** Takes `{source, origin, name}`, with a `range` unless it is all wanted. */
  const replace = (next) =>
    setDraft((old) => ({
      range: wholeRange(next.source.durationMs),
      ...next,
      key: (old?.key ?? 0) + 1,
    }));

  /** What `saveSound` should store, or nothing if the stored audio stands. */
  async function makeClip() {
    if (!changed) return undefined;
    const clip = await cutClip(draft.source, draft.range);
    return { ...clip, source: draft.origin ?? sound.source };
  }

  const trim = (range) => setDraft((old) => ({ ...old, range }));
  return { draft, loading, changed, replace, trim, makeClip };
}
