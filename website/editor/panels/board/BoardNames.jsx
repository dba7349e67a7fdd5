/**
 * BoardNames.jsx
 * The name and emoji of the project's own board. Each valid spelling is kept as it is typed.
 * Props: board.
 */

import { useState } from "react";

import { renameBoard } from "../../../../core/board/board.js";
import { groupNameProblem } from "../../../../core/text.js";
import TextField from "../../components/TextField.jsx";
import { changeBoard } from "../../storage/boards.js";
import EmojiField from "./EmojiField.jsx";

const rename = (names) =>
  changeBoard(null, (board, by) => renameBoard(board, names, by));

export default function BoardNames({ board }) {
  const [typed, setTyped] = useState(null);

  function onChange(name) {
    setTyped(name);
    if (!groupNameProblem(name)) rename({ name });
  }

  return (
    <>
      <TextField
        label="Board name"
        value={typed ?? board.name}
        problem={typed !== null && groupNameProblem(typed)}
        onChange={onChange}
        onBlur={() => setTyped(null)}
      />
      <EmojiField
        label="Board emoji"
        value={board.emoji}
        onChange={(emoji) => rename({ emoji })}
      />
    </>
  );
}
