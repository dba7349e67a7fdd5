/**
 * boardFiles.js
 * Hands the shown board on as a file: downloaded, shared, or opened in the app.
 */

import { UserError } from "../../../core/errors.js";
import { audioOfBoard } from "../storage/boards.js";
import {
  isNamed,
  remixedSound,
  shownBoard,
  shownGroup,
} from "../store/boards.js";
import { useEditor } from "../store/editorStore.js";
import { notify, runTask } from "../store/notices.js";
import { download, linkTo } from "../utils/files.js";
import { filesWorker } from "../workers/clients.js";
import { addButton, replaceButton, whenPlaced } from "./board.js";

const APP = "../app/";

const state = () => useEditor.getState();

/** Calls `use([{name, file}])`, once a sound that has been named is on the board. */
async function withBoardFiles(options, use) {
  await whenPlaced();
  const finish = remixedSound(state()) ? replaceButton : addButton;
  if (isNamed(state()) && !(await finish())) return;
  await runTask("Saving the board", async () => {
    const board = shownBoard(state());
    const files = await audioOfBoard(shownGroup(state()));
    await use(
      await filesWorker("archive", "writeBoard", board, files, options),
    );
  });
}

function downloadAll(parts) {
  for (const { name, file } of parts) download(name, file);
  notify(`Saved ${parts.map(({ name }) => name).join(" and ")}.`, {
    detail: "Open it with the app, or send it to a friend.",
  });
}

export const saveBoard = ({ asPack }) =>
  withBoardFiles({ asPack }, downloadAll);

/** By the share sheet, or as a download where the browser shares no such file, as Chrome does not. */
export const shareBoard = ({ asPack }) =>
  withBoardFiles({ asPack }, async (parts) => {
    const files = parts.map(
      ({ name, file }) => new File([file], name, { type: file.type }),
    );
    if (!navigator.canShare?.({ files })) return downloadAll(parts);
    navigator
      .share({ files })
      .catch(({ name }) => name === "AbortError" || downloadAll(parts));
  });

function openTab(address) {
  const open = () => window.open(address, "_blank");
  if (open()) return;
  notify("The browser held back the app's tab.", {
    action: { label: "Open it now", run: open },
    fault: true,
  });
}

export const openApp = () => openTab(APP);

export const openBoardInApp = ({ asPack }) =>
  withBoardFiles({ asPack, whole: true }, async ([{ file }]) => {
    await fetch(APP, { cache: "no-store" }).catch(() => {
      throw new UserError(
        "The app can't be reached.",
        "Try again when you are online, or save the board as a file now.",
      );
    });
    openTab(`${APP}#file=${encodeURIComponent(linkTo(file))}`);
  });
