/**
 * useBatch.js
 * Files on their way to becoming sounds. An item is `{key, name, source, range,
 * chosen}`, where `chosen` is the part of its look that the user has set.
 */

import { useCallback, useEffect, useRef, useState } from "react";

import { isTooLong, wholeRange } from "../../../core/audio/trimRange";
import { UserError } from "../../../core/errors";
import { MAX_SOUNDS, MEGABYTE } from "../../../core/limits";
import { tidyText } from "../../../core/text";
import { cutClip, MAX_MP3_BYTES, openMp3 } from "../../device/audio/clips";
import { describeError } from "../../utils/describeError";
import { createQueue } from "../../utils/queue";

const TOO_MANY = `At most ${MAX_SOUNDS} files go in at once.`;
const TOO_MUCH = `At most ${MAX_MP3_BYTES / MEGABYTE} MB go in at once.`;

/** Throws if the file cannot join `items`, which are all held in memory. */
async function openItem(file, items) {
  if (items.length >= MAX_SOUNDS) throw new UserError(TOO_MANY);
  const bytes = await file.read({ maxBytes: MAX_MP3_BYTES });
  const held = items.reduce((sum, { source }) => sum + source.bytes.length, 0);
  if (held + bytes.length > MAX_MP3_BYTES) throw new UserError(TOO_MUCH);
  const source = openMp3(bytes);
  const range = wholeRange(source.durationMs);
  // Finds damage now, and leaves Save little to do.
  if (!isTooLong(range)) await cutClip(source, range);
  return { source, range, chosen: {} };
}

/** `skipped` lists `{key, name, reason}`, and `unread` counts the files still to open. */
export default function useBatch(firstFiles) {
  const [items, setItems] = useState([]);
  const [skipped, setSkipped] = useState([]);
  const [unread, setUnread] = useState(firstFiles.length);
  const [inTurn] = useState(createQueue);
  const now = useRef({ items, lastKey: 0, left: false });

  const change = useCallback((update) => {
    now.current.items = update(now.current.items);
    setItems(now.current.items);
  }, []);

  const open = useCallback(
    (files) =>
      inTurn(async () => {
        for (const file of files) {
          if (now.current.left) return;
          const named = {
            key: ++now.current.lastKey,
            name: tidyText(file.name),
          };
          try {
            const item = await openItem(file, now.current.items);
            change((old) => [...old, { ...named, ...item }]);
          } catch (error) {
            const reason = describeError(error).message;
            setSkipped((old) => [...old, { ...named, reason }]);
          }
          setUnread((count) => count - 1);
        }
      }),
    [inTurn, change],
  );

  useEffect(() => {
    const state = now.current;
    open(firstFiles);
    return () => void (state.left = true);
  }, [open, firstFiles]);

  function add(files) {
    setUnread((count) => count + files.length);
    return open(files);
  }

  /** Replaces an item with `update(item)`, or removes it if that is null. */
  const edit = useCallback(
    (key, update) =>
      change((old) =>
        old.flatMap((item) => (item.key === key ? (update(item) ?? []) : item)),
      ),
    [change],
  );

  return { items, skipped, unread, add, edit };
}
