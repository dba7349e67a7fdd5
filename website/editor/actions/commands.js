/**
 * commands.js
 * Every command, once: buttons, menus, key presses and the list of shortcuts
 * all read this table. `keys` name a `KeyboardEvent.key`; Mod is Ctrl or ⌘.
 */

import {
  ArrowLeftRight,
  AudioLines,
  ClipboardCopy,
  ClipboardPaste,
  ClipboardX,
  CopyPlus,
  Crop,
  Download,
  FilePlus,
  Flag,
  FolderClock,
  FolderOpen,
  House,
  Keyboard,
  ListPlus,
  Magnet,
  Maximize2,
  Mic,
  MousePointer2,
  Play,
  Plus,
  Redo2,
  Repeat,
  Repeat2,
  Save,
  Scissors,
  SkipBack,
  Spline,
  TextCursor,
  Trash2,
  Undo2,
  VolumeX,
  ZoomIn,
  ZoomOut,
} from "lucide-react";

import { togglePlay } from "../audio/player.js";
import { redoLabel, undoLabel } from "../model/history.js";
import { projectEnd } from "../model/project.js";
import { addTrack } from "../model/tracks.js";
import { focusPanel } from "../panels/focusPanel.js";
import { PANELS } from "../panels/panels.js";
import { startDraft } from "../storage/autosave.js";
import {
  currentClip,
  edit,
  openDialog,
  redo,
  select,
  undo,
  useEditor,
} from "../store/editorStore.js";
import { fitExport, fitTo, useView, zoomAround } from "../store/viewStore.js";
import * as editing from "./editing.js";
import { exportMp3, exportWav, saveProjectFile } from "./exporting.js";
import { pickArchive, pickAudio } from "./opening.js";

const state = () => useEditor.getState();
const hasClips = ({ project }) => project.clips.length > 0;
const hasWork = (now) => hasClips(now) || now.project.board.entries.length > 0;
const hasClip = (now) => Boolean(currentClip(now));
const hasRange = ({ range }) => Boolean(range);
const hasTarget = (now) => hasClip(now) || hasRange(now);

const toggle = (field) => ({
  pressed: (now) => now[field],
  run: () => useEditor.setState({ [field]: !state()[field] }),
});

const tool = (name) => ({
  pressed: (now) => now.tool === name,
  run: () => useEditor.setState({ tool: name }),
});

const dialog = (name) => () => openDialog({ name });

/** Steps the playhead by a share of what is in view, so zooming in makes it finer. */
const step = (share) => () =>
  editing.goTo(editing.cursor() + share * useView.getState().seconds);

export const COMMAND_GROUPS = {
  Project: {
    addAudio: { label: "Add audio", icon: Plus, keys: ["A"], run: pickAudio },
    record: { label: "Record", icon: Mic, keys: ["R"], run: dialog("record") },
    exportMp3: {
      label: "Export MP3",
      icon: Download,
      keys: ["Mod+E"],
      when: hasClips,
      run: exportMp3,
    },
    exportWav: {
      label: "Export WAV",
      icon: Download,
      keys: ["Mod+Shift+E"],
      when: hasClips,
      run: exportWav,
    },
    newProject: {
      label: "New project",
      icon: FilePlus,
      when: hasWork,
      run: () => startDraft(),
    },
    projects: {
      label: "Your projects",
      icon: FolderClock,
      run: dialog("projects"),
    },
    openFile: {
      label: "Open project or group file",
      icon: FolderOpen,
      keys: ["Mod+O"],
      run: pickArchive,
    },
    saveProject: {
      label: "Save project file",
      icon: Save,
      keys: ["Mod+S"],
      when: hasWork,
      run: saveProjectFile,
    },
    undo: {
      label: "Undo",
      icon: Undo2,
      keys: ["Mod+Z"],
      repeats: true,
      when: (now) => undoLabel(now.history),
      run: undo,
    },
    redo: {
      label: "Redo",
      icon: Redo2,
      keys: ["Mod+Shift+Z", "Mod+Y"],
      repeats: true,
      when: (now) => redoLabel(now.history),
      run: redo,
    },
    shortcuts: {
      label: "Keyboard shortcuts",
      icon: Keyboard,
      keys: ["?"],
      run: dialog("shortcuts"),
    },
    home: {
      label: "Group Soundboard home",
      icon: House,
      run: () => location.assign("../"),
    },
  },
  "Play and view": {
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
      run: () => editing.goTo(state().project.window.start),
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
  },
  Clips: {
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
      run: editing.duplicate,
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
      run: editing.paste,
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
  },
  Panels: Object.fromEntries(
    PANELS.map(({ id, label }, index) => [
      `${id}Panel`,
      { label, keys: [`Shift+${index + 1}`], run: () => focusPanel(id) },
    ]),
  ),
  "Tools and ranges": {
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
  },
};

export const COMMANDS = Object.assign({}, ...Object.values(COMMAND_GROUPS));

export const isEnabled = ({ when }, now) => !when || Boolean(when(now));
