/**
 * commands.js
 * Every command, once: buttons, menus, key presses and the list of shortcuts
 * all read this table. `keys` name a `KeyboardEvent.key`; Mod is Ctrl or ⌘.
 */

import { focusPanel } from "../panels/focusPanel.js";
import { PANELS } from "../panels/panels.js";
import clips from "./commands/clips.js";
import playAndView from "./commands/playAndView.js";
import project from "./commands/project.js";
import toolsAndRanges from "./commands/toolsAndRanges.js";

export const COMMAND_GROUPS = {
  Project: project,
  "Play and view": playAndView,
  Clips: clips,
  Panels: Object.fromEntries(
    PANELS.map(({ id, label }, index) => [
      `${id}Panel`,
      { label, keys: [`Shift+${index + 1}`], run: () => focusPanel(id) },
    ]),
  ),
  "Tools and ranges": toolsAndRanges,
};

export const COMMANDS = Object.assign({}, ...Object.values(COMMAND_GROUPS));

export const isEnabled = ({ when }, now) => !when || Boolean(when(now));
