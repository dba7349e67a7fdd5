/**
 * toolsAndRanges.js
 * Commands that choose a tool, or work on a range.
 */

import {
  Crop,
  Flag,
  MousePointer2,
  Spline,
  TextCursor,
  VolumeX,
} from "lucide-react";

import { useEditor } from "../../store/editorStore.js";
import * as editing from "../editing.js";
import { hasClips, hasRange } from "./conditions.js";

const tool = (name) => ({
  pressed: (now) => now.tool === name,
  run: () => useEditor.setState({ tool: name }),
});

export default {
  moveTool: {
    label: "Move clips",
    icon: MousePointer2,
    keys: ["V"],
    ...tool("move"),
  },
  rangeTool: {
    label: "Select a range",
    icon: TextCursor,
    keys: ["G"],
    ...tool("range"),
  },
  envelopeTool: {
    label: "Draw volume",
    icon: Spline,
    keys: ["E"],
    ...tool("envelope"),
  },
  rangeStart: {
    label: "Start range at playhead",
    keys: ["I"],
    run: () => editing.markRange("start"),
  },
  rangeEnd: {
    label: "End range at playhead",
    keys: ["O"],
    run: () => editing.markRange("end"),
  },
  silence: {
    label: "Silence range",
    icon: VolumeX,
    keys: ["Shift+Delete"],
    when: hasRange,
    run: () => editing.remove({ ripple: false }),
  },
  crop: {
    label: "Keep only range",
    icon: Crop,
    keys: ["K"],
    when: hasRange,
    run: editing.cropToRange,
  },
  exportHere: {
    label: "Move export window here",
    icon: Flag,
    keys: ["W"],
    when: hasClips,
    run: editing.exportFromHere,
  },
};
