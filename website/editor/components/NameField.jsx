/**
 * NameField.jsx
 * A name in the project. Each valid spelling is saved as it is typed, and all
 * the typing is one step of undo.
 * Props: label, value, problemOf(text), change(project, name), and any of TextField's.
 */

import { useState } from "react";

import { groupNameProblem, tidyText } from "../../../core/text.js";
import { cancelGesture, edit, endGesture } from "../store/editorStore.js";
import typingKeys from "../utils/typingKeys.js";
import TextField from "./TextField.jsx";

const nameProblem = (text) =>
  groupNameProblem(text)?.replace("group name", "name");

export default function NameField({
  label,
  value,
  problemOf = nameProblem,
  change,
  ...rest
}) {
  const [typed, setTyped] = useState(null);

  function onChange(text) {
    setTyped(text);
    if (problemOf(text)) return;
    edit("Rename", (project) => change(project, tidyText(text)), label);
  }

  const finish = (closeGesture) => () => {
    setTyped(null);
    closeGesture();
  };

  return (
    <TextField
      label={label}
      value={typed ?? value}
      problem={typed !== null && problemOf(typed)}
      onChange={onChange}
      onBlur={finish(endGesture)}
      {...typingKeys(typed, {
        onEnter: finish(endGesture),
        onEscape: finish(cancelGesture),
      })}
      {...rest}
    />
  );
}
