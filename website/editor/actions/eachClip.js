/**
 * eachClip.js
 * Makes a button of each clip on the timeline.
 */

import { demandRoom } from "../../../core/board/board.js";
import { counted } from "../../../core/text.js";
import { clipAlone } from "../../studio/model/button.js";
import { shownBoard, shownGroup } from "../store/boards.js";
import { openPanel, useEditor } from "../store/editorStore.js";
import { notify, runTask } from "../store/notices.js";
import { putButton, startOver } from "./board.js";

/** `items` is `[{clip, look}]`. One that fails is named, and the timeline then stays. */
export const addEachClip = (items) =>
  runTask("Making the buttons", async () => {
    const now = useEditor.getState();
    const board = shownBoard(now);
    demandRoom(board, items.length);
    let added = 0;
    for (const { clip, look } of items) {
      const sound = await runTask(
        `Making ${look.label}`,
        () => putButton(shownGroup(now), look, clipAlone(now.project, clip)),
        `“${look.label}” was left out.`,
      );
      if (sound) added += 1;
    }
    const isUntouched = useEditor.getState().project === now.project;
    if (added === items.length && isUntouched) await startOver("Start over");
    if (added > 0)
      notify(`Added ${counted(added, "button")} to ${board.name}.`);
    openPanel("board");
  });
