/**
 * panelContents.js
 * What each side panel shows, by its ID. Each is fetched when first opened.
 */

import { lazy } from "react";

import VoicesPanel from "./VoicesPanel.jsx";

export const PANEL_CONTENTS = {
  // Not fetched later, since it is wanted the moment that there is a sound.
  voices: VoicesPanel,
  effects: lazy(() => import("./EffectsPanel.jsx")),
  remix: lazy(() => import("./remix/RemixPanel.jsx")),
  sounds: lazy(() => import("./sounds/SoundsPanel.jsx")),
  board: lazy(() => import("./board/BoardPanel.jsx")),
};
