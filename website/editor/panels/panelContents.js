/**
 * panelContents.js
 * What each side panel shows, by its ID. Each is fetched when first opened.
 */

import loadedOnUse from "../components/loadedOnUse.jsx";
import VoicesPanel from "./VoicesPanel.jsx";

export const PANEL_CONTENTS = {
  // Not fetched later, since it is wanted the moment that there is a sound.
  voices: VoicesPanel,
  effects: loadedOnUse(() => import("./EffectsPanel.jsx")),
  remix: loadedOnUse(() => import("./remix/RemixPanel.jsx")),
  sounds: loadedOnUse(() => import("./sounds/SoundsPanel.jsx")),
  board: loadedOnUse(() => import("./board/BoardPanel.jsx")),
};
