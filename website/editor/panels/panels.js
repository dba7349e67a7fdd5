/**
 * panels.js
 * The side panels, in the order of their tabs. Each is fetched when first opened.
 */

import {
  Drum,
  LayoutGrid,
  Library,
  SlidersHorizontal,
  Smile,
} from "lucide-react";
import { lazy } from "react";

import VoicesPanel from "./VoicesPanel.jsx";

export const PANELS = [
  // Not fetched later, since it is wanted the moment that there is a sound.
  {
    id: "voices",
    label: "Voices",
    icon: Smile,
    needsClip: true,
    Content: VoicesPanel,
  },
  {
    id: "effects",
    label: "Effects",
    icon: SlidersHorizontal,
    needsClip: true,
    Content: lazy(() => import("./EffectsPanel.jsx")),
  },
  {
    id: "remix",
    label: "Remix",
    icon: Drum,
    needsClip: true,
    Content: lazy(() => import("./remix/RemixPanel.jsx")),
  },
  {
    id: "sounds",
    label: "Sounds",
    icon: Library,
    Content: lazy(() => import("./sounds/SoundsPanel.jsx")),
  },
  {
    id: "board",
    label: "Board",
    icon: LayoutGrid,
    Content: lazy(() => import("./board/BoardPanel.jsx")),
  },
];
