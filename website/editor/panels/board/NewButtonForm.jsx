/**
 * NewButtonForm.jsx
 * Gives the finished sound a label, emoji and colour, and puts it on the board.
 * Props: chosen (the board's selected button, whose sound it can replace).
 */

import { CircleCheck, Plus, Replace } from "lucide-react";
import { useState } from "react";
import { create } from "zustand";

import { labelProblem, tidyText } from "../../../../core/text.js";
import EMOJI from "../../../../src/constants/emoji.js";
import { VOICES } from "../../../studio/model/voices.js";
import { clearTimeline, putMixOnBoard } from "../../actions/board.js";
import { soundsAlike } from "../../audio/preview.js";
import Button from "../../components/Button.jsx";
import TextField from "../../components/TextField.jsx";
import { useEditor } from "../../store/editorStore.js";
import { newId } from "../../utils/random.js";
import { nthSwatch } from "../../utils/swatches.js";
import panel from "../panel.module.css";
import styles from "./BoardPanel.module.css";
import LookFields from "./LookFields.jsx";

// Outside the component, so that a look at another panel loses nothing typed.
const useForm = create(() => ({ look: {}, placed: null }));

const choose = (changes) =>
  useForm.setState(({ look }) => ({ look: { ...look, ...changes } }));

function suggestLook({ clips, board }) {
  const voice = VOICES.find(({ id }) =>
    clips.some((clip) => clip.voice === id),
  );
  return {
    label:
      [voice?.label, clips[0].name].find((name) => !labelProblem(name)) ??
      "My sound",
    emoji: voice?.emoji ?? EMOJI[0].emoji[0],
    colour: nthSwatch(board.entries.length + 1),
  };
}

export default function NewButtonForm({ chosen }) {
  const project = useEditor((state) => state.project);
  const { look: typed, placed } = useForm();
  const [busy, setBusy] = useState(false);
  const look = { ...suggestLook(project), ...typed };
  const problem = labelProblem(look.label);
  const done =
    placed &&
    soundsAlike(placed.project, project) &&
    project.board.entries.find(({ id }) => id === placed.id);

  async function place(entry) {
    if (busy) return;
    setBusy(true);
    if (await putMixOnBoard(entry))
      useForm.setState({ look: {}, placed: { project, id: entry.id } });
    setBusy(false);
  }

  function onSubmit(event) {
    event.preventDefault();
    if (!problem) place({ ...look, id: newId(), label: tidyText(look.label) });
  }

  if (done) {
    return (
      <div className={styles.done}>
        <CircleCheck size={22} aria-hidden />
        <p role="status">“{done.label}” is on the board.</p>
        <Button label="Make another" onClick={clearTimeline} />
      </div>
    );
  }

  return (
    <form aria-label="New button" className={styles.form} onSubmit={onSubmit}>
      <h2>Make a button</h2>
      <LookFields look={look} onChange={choose}>
        <TextField
          label="Label"
          enterKeyHint="done"
          value={look.label}
          problem={problem}
          onFocus={(event) => typed.label ?? event.target.select()}
          onChange={(label) => choose({ label })}
        />
      </LookFields>
      <div className={panel.buttons}>
        {chosen && (
          <Button
            label={`Replace the sound of “${chosen.label}”`}
            icon={Replace}
            onClick={() => place(chosen)}
          />
        )}
        <Button type="submit" label="Add to board" icon={Plus} look="primary" />
      </div>
    </form>
  );
}
