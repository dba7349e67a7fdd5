/**
 * BoardChooser.jsx
 * Which of this browser's groups, or the project's own board, sounds go to.
 */

import { useId } from "react";

import { EMPTY_PACK } from "../../../studio/model/listedBoard.js";
import field from "../../components/TextField.module.css";
import { holdsKey, OWN_BOARD, shownGroup } from "../../store/boards.js";
import { useEditor } from "../../store/editorStore.js";

export default function BoardChooser() {
  const id = useId();
  const groups = useEditor((state) => state.groups);
  const own = useEditor(({ board }) => board ?? EMPTY_PACK);
  const value = useEditor((state) => shownGroup(state)?.id ?? OWN_BOARD);
  if (groups.length === 0) return null;

  return (
    <div className={field.field}>
      <label htmlFor={id}>Group</label>
      <select
        id={id}
        value={value}
        onChange={({ target }) =>
          useEditor.setState({ target: target.value, soundId: null })
        }
      >
        {groups.map((group) => (
          <option key={group.id} value={group.id}>
            {group.emoji} {group.name}
          </option>
        ))}
        <option value={OWN_BOARD}>
          {own.emoji} {own.name} ({holdsKey(own) ? "from a file" : "a pack"})
        </option>
      </select>
    </div>
  );
}
