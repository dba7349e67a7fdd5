/**
 * changes.js
 * Immutable updates that give back the very same object when nothing changed,
 * which is how history and the screen tell an edit from none.
 */

const same = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** `target` with those of `changes` that are not undefined. */
export function patch(target, changes) {
  const real = Object.entries(changes).filter(
    ([key, value]) => value !== undefined && !same(value, target[key]),
  );
  return real.length > 0 ? { ...target, ...Object.fromEntries(real) } : target;
}

/** `owner` with the item `id` of its list `key` patched by `change(item)`. */
export function patchItem(owner, key, id, change) {
  const index = owner[key].findIndex((item) => item.id === id);
  if (index < 0) return owner;
  const item = owner[key][index];
  const changed = patch(item, change(item));
  if (changed === item) return owner;
  return { ...owner, [key]: owner[key].with(index, changed) };
}

/** `owner` without the items of its list `key` that pass `test`. */
export function dropItems(owner, key, test) {
  const kept = owner[key].filter((item) => !test(item));
  return kept.length < owner[key].length ? { ...owner, [key]: kept } : owner;
}

export function patchClip(project, id, change) {
  return patchItem(project, "clips", id, change);
}

/** The project with every clip patched by `change(clip)`. */
export function patchClips(project, change) {
  const clips = project.clips.map((clip) => patch(clip, change(clip)));
  const changed = clips.some((clip, at) => clip !== project.clips[at]);
  return changed ? { ...project, clips } : project;
}
