/**
 * project.js
 * Commands for the project as a whole: its sources, files and history.
 */

import {
  Download,
  FilePlus,
  FolderClock,
  FolderOpen,
  House,
  Keyboard,
  Mic,
  Plus,
  Redo2,
  Save,
  Undo2,
} from "lucide-react";

import { redoLabel, undoLabel } from "../../../studio/model/history.js";
import { startDraft } from "../../storage/autosave.js";
import { hasWork, openDialog, redo, undo } from "../../store/editorStore.js";
import {
  exportMp3,
  exportWav,
  leftOutNote,
  saveProjectFile,
} from "../exporting.js";
import { keepingInView } from "../keepingInView.js";
import { pickArchive, pickAudio } from "../opening.js";
import { hasClips } from "./conditions.js";

const dialog = (name) => () => openDialog({ name });

export default {
  addAudio: { label: "Add audio", icon: Plus, keys: ["A"], run: pickAudio },
  record: { label: "Record", icon: Mic, keys: ["R"], run: dialog("record") },
  exportMp3: {
    label: "Export MP3",
    icon: Download,
    keys: ["Mod+E"],
    when: hasClips,
    note: leftOutNote,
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
    run: keepingInView(undo),
  },
  redo: {
    label: "Redo",
    icon: Redo2,
    keys: ["Mod+Shift+Z", "Mod+Y"],
    repeats: true,
    when: (now) => redoLabel(now.history),
    run: keepingInView(redo),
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
};
