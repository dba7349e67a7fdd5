/**
 * example.js
 * A small mix of library sounds, for a first visitor to play with.
 */

import { addClip } from "../../studio/model/clips.js";
import { addSource } from "../../studio/model/project.js";
import { openPanel, select, useEditor } from "../store/editorStore.js";
import { runTask } from "../store/notices.js";
import { fitExport } from "../store/viewStore.js";
import { editAndSelect, freshIfEmpty, sourceFrom } from "./adding.js";
import { hearClip } from "./editing.js";
import { fetchFromLibrary, loadLibrary } from "./library.js";

const LABELS = ["Evil laugh", "Ba dum tss", "Applause"];
// Each sound comes in this far through the one before.
const ENTRY = 0.75;

export const openExample = () =>
  runTask("Opening the example", async () => {
    const sounds = (await loadLibrary()).flatMap((pack) => pack.sounds);
    const sources = await Promise.all(
      LABELS.map(async (label) => {
        const { file } = sounds.find((sound) => sound.label === label);
        return sourceFrom(await fetchFromLibrary(file), label);
      }),
    );
    editAndSelect("Open the example", (project) => {
      let start = 0;
      return sources.reduce((before, source) => {
        const next = addClip(addSource(before, source), {
          sourceId: source.id,
          start,
        });
        start += source.duration * ENTRY;
        return next;
      }, freshIfEmpty(project));
    });
    const [first] = useEditor.getState().selection;
    select([first]);
    openPanel("voices");
    fitExport();
    hearClip(first);
  });
