/**
 * drafts.js
 * Autosaved projects in IndexedDB, with their audio in a store of its own.
 * A draft is `{id, format, version, savedAt, title, saved, board, target,
 * placed, fileIds}`, where `version` counts its saves. It is migrated as it is
 * read, and stored anew with its next change.
 */

import { openDB } from "idb";

import { migrate, versionOf } from "../../../core/migrations.js";
import { DRAFT_MIGRATIONS } from "./draftMigrations.js";

const BOTH = ["drafts", "files"];

let connection;

function database() {
  connection ??= openDB("sound-editor", 1, {
    upgrade(created) {
      created.createObjectStore("drafts", { keyPath: "id" });
      created.createObjectStore("files");
    },
    // Clearing the site's data closes the connection; the next save starts afresh.
    terminated: () => (connection = null),
  });
  return connection;
}

async function transact(mode, work) {
  const transaction = (await database()).transaction(BOTH, mode);
  const stores = BOTH.map((name) => transaction.objectStore(name));
  const [result] = await Promise.all([work(...stores), transaction.done]).catch(
    (error) => Promise.reject(transaction.error ?? error),
  );
  return result;
}

/** Throws a UserError if the draft is damaged, or from a newer editor. */
export const upgradeDraft = (draft) =>
  migrate(DRAFT_MIGRATIONS, draft.format ?? 1, draft);

/** Newest first, each as it was stored. */
export async function listDrafts() {
  const all = await (await database()).getAll("drafts");
  return all.sort((a, b) => b.savedAt - a.savedAt);
}

/** Gives `{draft, files}`, or null if there is no such draft. */
export const readDraft = (id) =>
  transact("readonly", async (drafts, stored) => {
    const draft = await drafts.get(id);
    if (!draft) return null;
    const files = new Map();
    for (const fileId of draft.fileIds)
      files.set(fileId, await stored.get(fileId));
    return { draft: upgradeDraft(draft), files };
  });

/**
 * Saves a draft and its audio, all or nothing. Gives false, and saves nothing,
 * if another tab has saved this draft since the version before.
 */
export const writeDraft = (draft, files) =>
  transact("readwrite", async (drafts, stored) => {
    const previous = await drafts.get(draft.id);
    if (previous && previous.version !== draft.version - 1) return false;
    const present = new Set(await stored.getAllKeys());
    for (const [id, blob] of files) {
      if (!present.has(id)) await stored.put(blob, id);
    }
    await drafts.put({
      ...draft,
      format: versionOf(DRAFT_MIGRATIONS),
      fileIds: [...files.keys()],
    });
    return true;
  });

/** Frees the audio that no draft refers to. A tab that undoes its way back to some saves it again. */
export const sweepFiles = () =>
  transact("readwrite", async (drafts, stored) => {
    const used = new Set(
      (await drafts.getAll()).flatMap(({ fileIds }) => fileIds),
    );
    for (const id of await stored.getAllKeys()) {
      if (!used.has(id)) await stored.delete(id);
    }
  });

export async function deleteDraft(id) {
  await (await database()).delete("drafts", id);
  await sweepFiles();
}
