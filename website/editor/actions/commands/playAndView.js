/**
 * playAndView.js
 * Commands for playback, the playhead and zoom.
 */

import {
  Magnet,
  Maximize2,
  Play,
  Repeat,
  SkipBack,
  ZoomIn,
  ZoomOut,
} from "lucide-react";

import { projectEnd } from "../../../studio/model/project.js";
import { togglePlay } from "../../audio/player.js";
import { exportStart, useEditor } from "../../store/editorStore.js";
import {
  fitExport,
  fitTo,
  useView,
  zoomAround,
} from "../../store/viewStore.js";
import * as editing from "../editing.js";
import { state, hasClips } from "./conditions.js";

const toggle = (field) => ({
  pressed: (now) => now[field],
  run: () => useEditor.setState({ [field]: !state()[field] }),
});

/** Steps the playhead by a share of what is in view, so zooming in makes it finer. */
const step = (share) => () =>
  editing.goTo(editing.cursor() + share * useView.getState().seconds);

export default {
  play: {
    label: "Play or pause",
    icon: Play,
    keys: ["Space"],
    when: hasClips,
    run: togglePlay,
  },
  looping: {
    label: "Loop playback",
    icon: Repeat,
    keys: ["L"],
    ...toggle("looping"),
  },
  toStart: {
    label: "Back to start",
    icon: SkipBack,
    keys: ["Home"],
    run: () => editing.goTo(exportStart(state().project)),
  },
  toEnd: {
    label: "Go to the end",
    keys: ["End"],
    run: () => editing.goTo(projectEnd(state().project)),
  },
  back: {
    label: "Playhead back",
    keys: ["ArrowLeft", ","],
    repeats: true,
    run: step(-0.01),
  },
  forward: {
    label: "Playhead forward",
    keys: ["ArrowRight", "."],
    repeats: true,
    run: step(0.01),
  },
  farBack: {
    label: "Playhead far back",
    keys: ["Shift+ArrowLeft", "<"],
    repeats: true,
    run: step(-0.1),
  },
  farForward: {
    label: "Playhead far forward",
    keys: ["Shift+ArrowRight", ">"],
    repeats: true,
    run: step(0.1),
  },
  zoomIn: {
    label: "Zoom in",
    icon: ZoomIn,
    keys: ["+", "="],
    repeats: true,
    run: () => zoomAround(editing.cursor(), 1.5),
  },
  zoomOut: {
    label: "Zoom out",
    icon: ZoomOut,
    keys: ["-"],
    repeats: true,
    run: () => zoomAround(editing.cursor(), 1 / 1.5),
  },
  fit: {
    label: "Zoom to the export or range",
    icon: Maximize2,
    keys: ["F"],
    run: () => (state().range ? fitTo(state().range, 0) : fitExport()),
  },
  fitAll: {
    label: "Zoom to everything",
    icon: Maximize2,
    keys: ["Shift+F"],
    run: () => fitTo({ start: 0, end: projectEnd(state().project) }),
  },
  snapping: {
    label: "Snapping",
    icon: Magnet,
    keys: ["N"],
    ...toggle("snapping"),
  },
};
