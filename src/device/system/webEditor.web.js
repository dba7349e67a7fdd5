/**
 * webEditor.web.js
 * Opens the web editor in another tab, where it works on this browser's groups.
 */

export const editorSharesGroups = true;

export function openWebEditor(site, { groupId, soundId }) {
  const fragment = new URLSearchParams({
    group: groupId,
    ...(soundId && { sound: soundId }),
  });
  window.open(`${site}/editor/#${fragment}`, "_blank", "noopener");
}
