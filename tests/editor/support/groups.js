/**
 * groups.js
 * The editor in the same browser as the app, and what the app has stored there.
 */

import assert from "node:assert/strict";

import { readGroupFile } from "../../../core/file/groupFile.js";
import { decode } from "../../support/ffmpeg.js";
import { EditorTab } from "./editor.js";

export async function editorBeside(t, app, hash) {
  const editor = new EditorTab(await app.context.newPage(), app);
  t.after(() => assert.deepEqual(editor.errors, []));
  await editor.page.goto(`${app.url}/editor/${hash ?? ""}`);
  await editor.page.getByRole("main").waitFor();
  return editor;
}

/** Runs in the page: a store's values by key. */
async function readStore([name, store]) {
  const settled = (request) =>
    new Promise((done) => (request.onsuccess = () => done(request.result)));
  const database = await settled(indexedDB.open(name));
  const all = database.transaction(store).objectStore(store);
  const [keys, values] = await Promise.all(
    [all.getAllKeys(), all.getAll()].map(settled),
  );
  database.close();
  return Object.fromEntries(keys.map((key, at) => [key, values[at]]));
}

export const appRecords = ({ page }) =>
  page.evaluate(readStore, ["group-soundboard", "records"]);

export async function storedBoard(tab, name) {
  return Object.entries(await appRecords(tab))
    .filter(([key]) => key.startsWith("group:"))
    .map(([, text]) => JSON.parse(text).data)
    .find((board) => board.name === name);
}

/** The board that a button of the editor saves, with each sound decoded in `heard`. */
export async function savedBoard(editor, button) {
  const { board, audio } = await readGroupFile(await editor.download(button));
  const heard = (index) => decode(audio.get(board.sounds[index].audio));
  return { ...board, heard, labels: board.sounds.map(({ label }) => label) };
}
