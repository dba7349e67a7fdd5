/**
 * webEditor.js
 * Opens the web editor from a phone. The browser cannot see the app's groups,
 * so sounds go there and back as files.
 */

import * as Linking from "expo-linking";

export const editorSharesGroups = false;

export const openWebEditor = (site) => Linking.openURL(`${site}/editor/`);
