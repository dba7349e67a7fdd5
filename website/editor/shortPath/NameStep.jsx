/**
 * NameStep.jsx
 * Naming the button, and then where it went and how it goes on from there.
 */

import { Plus } from "lucide-react";

import { makeAnother } from "../actions/board.js";
import Button from "../components/Button.jsx";
import { BoardButton } from "../panels/board/BoardButtons.jsx";
import BoardChooser from "../panels/board/BoardChooser.jsx";
import HandOver from "../panels/board/HandOver.jsx";
import NewButtonForm from "../panels/board/NewButtonForm.jsx";
import { howItTravels, whereItIs } from "../panels/board/wording.js";
import panel from "../panels/panel.module.css";
import { isNamed, madeButton, shownGroup } from "../store/boards.js";
import { useEditor } from "../store/editorStore.js";
import styles from "./ShortPath.module.css";

function Done({ sound }) {
  const where = useEditor(whereItIs);
  const travel = useEditor(howItTravels);
  const isInApp = useEditor((state) => Boolean(shownGroup(state)));
  return (
    <>
      <div className={styles.done}>
        <BoardButton sound={sound} />
        <div>
          <h2 role="status">
            “{sound.label}” is {where}.
          </h2>
          <p>
            {isInApp
              ? travel
              : "To get it into the phone app, save the file and open it with the app."}
          </p>
        </div>
      </div>
      <div className={styles.footer}>
        <HandOver isLast />
        <Button label="Make another" icon={Plus} onClick={makeAnother} />
      </div>
    </>
  );
}

export default function NameStep() {
  const made = useEditor(madeButton);
  const named = useEditor(isNamed);
  if (made) return <Done sound={made} />;
  return (
    <NewButtonForm
      className={styles.form}
      fieldsClass={panel.body}
      footerClass={styles.footer}
      autoFocus={!named}
    >
      <BoardChooser />
    </NewButtonForm>
  );
}
