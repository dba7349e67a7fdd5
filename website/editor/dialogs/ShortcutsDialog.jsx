/**
 * ShortcutsDialog.jsx
 * The list of keyboard shortcuts.
 */

import { COMMAND_GROUPS } from "../actions/commands.js";
import { spellKeys } from "../actions/keyboard.js";
import Dialog from "../components/Dialog.jsx";
import styles from "./ShortcutsDialog.module.css";

const line = (label, keys) => ({ label, keys: [keys] });

// Keys that belong to a control, and so are not commands.
const GROUPS = {
  ...COMMAND_GROUPS,
  "On a clip, after Tab": [
    line("Select it", "Enter"),
    line("Add it to the selection", "Shift+Enter"),
    line("Move it, faster with Shift", "← →"),
    line("Move it to another track", "↑ ↓"),
    line("Change its length", "Alt+← →"),
    line("In Draw volume, add a point", "Enter"),
  ],
  "Mouse and pads": [
    line("Zoom", "Mod+Wheel"),
    line("Scroll in time", "Shift+Wheel"),
    line("Drag without snapping", "Alt+Drag"),
    line("Take a drag back", "Escape"),
    line("Play a pad, in Remix", "1 to 9"),
  ],
};

export default function ShortcutsDialog() {
  return (
    <Dialog title="Keyboard shortcuts" wide>
      <div className={styles.groups}>
        {Object.entries(GROUPS).map(([title, commands]) => (
          <section key={title}>
            <h3>{title}</h3>
            <dl>
              {Object.values(commands)
                .filter(({ keys }) => keys)
                .map(({ label, keys }) => (
                  <div key={label}>
                    <dt>{label}</dt>
                    <dd>
                      {spellKeys(keys[0]).map((key) => (
                        <kbd key={key}>{key}</kbd>
                      ))}
                    </dd>
                  </div>
                ))}
            </dl>
          </section>
        ))}
      </div>
    </Dialog>
  );
}
