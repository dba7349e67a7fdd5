/**
 * CommandButton.jsx
 * A button for a command, with its icon, state and shortcut.
 * Props: id (a key of COMMANDS), hint (for the tooltip), and any of Button's.
 */

import { COMMANDS, isEnabled } from "../actions/commands.js";
import { spellKeys } from "../actions/keyboard.js";
import { useEditor } from "../store/editorStore.js";
import Button from "./Button.jsx";

export default function CommandButton({ id, hint, ...rest }) {
  const command = COMMANDS[id];
  const enabled = useEditor((state) => isEnabled(command, state));
  const pressed = useEditor((state) => command.pressed?.(state));
  const note = useEditor((state) => command.note?.(state));
  const keys = command.keys ? ` (${spellKeys(command.keys[0]).join("+")})` : "";
  return (
    <Button
      label={command.label}
      icon={command.icon}
      look="quiet"
      text="never"
      title={(hint ?? rest.label ?? command.label) + keys}
      note={note}
      disabled={!enabled}
      aria-pressed={pressed}
      onClick={() => command.run()}
      {...rest}
    />
  );
}
