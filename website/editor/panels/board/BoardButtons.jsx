/**
 * BoardButtons.jsx
 * The shown board's buttons. A press plays one, and offers what can be done with it.
 */

import {
  Pencil,
  Plus,
  TriangleAlert,
  Volume2,
  WandSparkles,
} from "lucide-react";

import { findSound, visibleSounds } from "../../../../core/board/board.js";
import { addButtonToMix, remixButton } from "../../actions/board.js";
import { audioIn, toggleAudition, useAudition } from "../../audio/audition.js";
import Button from "../../components/Button.jsx";
import { audioOfSound } from "../../storage/boards.js";
import { shownBoard } from "../../store/boards.js";
import { openDialog, useEditor } from "../../store/editorStore.js";
import classes from "../../utils/classes.js";
import panel from "../panel.module.css";
import styles from "./BoardPanel.module.css";
import Tile from "./Tile.jsx";

export const chosenSound = (state) =>
  findSound(shownBoard(state), state.soundId);

export function BoardButton({ sound }) {
  const playing = useAudition(({ key }) => key === sound.id);
  const chosen = useEditor(({ soundId }) => soundId === sound.id);

  function onClick() {
    useEditor.setState({ soundId: sound.id });
    toggleAudition(sound.id, async () => audioIn(await audioOfSound(sound)));
  }

  return (
    <button
      type="button"
      aria-pressed={chosen}
      className={styles.button}
      onClick={onClick}
    >
      <Tile
        look={sound}
        mark={sound.audio ? playing && Volume2 : TriangleAlert}
      />
    </button>
  );
}

export function ChosenButtonActions({ sound }) {
  const hasClips = useEditor(({ project }) => project.clips.length > 0);
  return (
    <div className={classes(panel.heading, styles.chosen)}>
      <strong>{sound.label}</strong>
      <Button
        label="Remix"
        aria-label={`Remix ${sound.label}`}
        icon={WandSparkles}
        disabled={!sound.audio}
        onClick={() => remixButton(sound)}
      />
      {hasClips && (
        <Button
          label={`Add ${sound.label} to the mix`}
          icon={Plus}
          text="never"
          disabled={!sound.audio}
          onClick={() => addButtonToMix(sound)}
        />
      )}
      <Button
        label={`Edit ${sound.label}`}
        icon={Pencil}
        text="never"
        onClick={() => openDialog({ name: "sound", soundId: sound.id })}
      />
    </div>
  );
}

export default function BoardButtons({ board }) {
  return (
    <div role="group" aria-label="Buttons" className={styles.buttons}>
      {visibleSounds(board).map((sound) => (
        <BoardButton key={sound.id} sound={sound} />
      ))}
    </div>
  );
}
