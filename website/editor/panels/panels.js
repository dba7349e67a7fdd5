/**
 * panels.js
 * The side panels' tabs, in order. What they show is in panelContents.js, since
 * commands read this list and the panels use commands.
 */

import {
  Drum,
  LayoutGrid,
  Library,
  SlidersHorizontal,
  Smile,
} from "lucide-react";

export const PANELS = [
  { id: "voices", label: "Voices", icon: Smile, needsClip: true },
  { id: "effects", label: "Effects", icon: SlidersHorizontal, needsClip: true },
  { id: "remix", label: "Remix", icon: Drum, needsClip: true },
  { id: "sounds", label: "Sounds", icon: Library },
  { id: "board", label: "Board", icon: LayoutGrid },
];
