/**
 * clips.js
 * Commands that edit the selected clips.
 */

import {
  ArrowLeftRight,
  AudioLines,
  ClipboardCopy,
  ClipboardPaste,
  ClipboardX,
  CopyPlus,
  ListPlus,
  Repeat2,
  Scissors,
  Trash2,
  WandSparkles,
} from "lucide-react";

import { addTrack } from "../../../studio/model/tracks.js";
import { currentClip, edit, select } from "../../store/editorStore.js";
import * as editing from "../editing.js";
import { keepingInView } from "../keepingInView.js";
import { cleanUp } from "../voices.js";
import { hasClips, hasClip, hasRange } from "./conditions.js";

const hasTarget = (now) => hasClip(now) || hasRange(now);

export default {
  split: {
    label: "Split",
    icon: Scissors,
    keys: ["S"],
    when: hasClips,
    run: editing.split,
  },
  duplicate: {
    label: "Duplicate",
    icon: CopyPlus,
    keys: ["Mod+D"],
    when: hasTarget,
    run: keepingInView(editing.duplicate),
  },
  remove: {
    label: "Delete",
    icon: Trash2,
    keys: ["Delete", "Backspace"],
    when: hasTarget,
    run: editing.remove,
  },
  copy: {
    label: "Copy",
    icon: ClipboardCopy,
    keys: ["Mod+C"],
    when: hasTarget,
    run: editing.copy,
  },
  cut: {
    label: "Cut",
    icon: ClipboardX,
    keys: ["Mod+X"],
    when: hasTarget,
    run: editing.cut,
  },
  paste: {
    label: "Paste",
    icon: ClipboardPaste,
    keys: ["Mod+V"],
    when: (now) => now.clipboard,
    run: keepingInView(editing.paste),
  },
  selectAll: {
    label: "Select all clips",
    keys: ["Mod+A"],
    when: hasClips,
    run: editing.selectAll,
  },
  deselect: {
    label: "Select nothing",
    keys: ["Escape"],
    run: () => select([]),
  },
  trimStart: {
    label: "Trim start to playhead",
    keys: ["["],
    when: hasClip,
    run: () => editing.trimToCursor("start"),
  },
  trimEnd: {
    label: "Trim end to playhead",
    keys: ["]"],
    when: hasClip,
    run: () => editing.trimToCursor("end"),
  },
  trimSilence: {
    label: "Trim silence",
    icon: AudioLines,
    keys: ["T"],
    when: hasClip,
    run: editing.trimSilence,
  },
  cleanUp: {
    label: "Clean up voice",
    icon: WandSparkles,
    when: hasClip,
    run: cleanUp,
  },
  loopClip: {
    label: "Loop clip",
    icon: Repeat2,
    keys: ["Shift+L"],
    when: hasClip,
    pressed: (now) => Boolean(currentClip(now)?.loop),
    run: editing.toggleLoop,
  },
  reverse: {
    label: "Reverse",
    icon: ArrowLeftRight,
    keys: ["Shift+R"],
    when: hasClip,
    pressed: (now) => Boolean(currentClip(now)?.reverse),
    run: editing.toggleReverse,
  },
  addTrack: {
    label: "Add track",
    icon: ListPlus,
    run: () => edit("Add track", addTrack),
  },
};
