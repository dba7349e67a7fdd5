/**
 * NewButtonForm.jsx
 * Gives the finished sound a label, emoji and colour, and puts it on the board.
 * Props: className, fieldsClass, footerClass, children (shown below the fields),
 * and any of TextField's, for the label.
 */

import { Plus, Replace } from "lucide-react";
import { useShallow } from "zustand/react/shallow";

import { labelProblem } from "../../../../core/text.js";
import { chooseLook } from "../../../studio/model/button.js";
import { addButton, replaceButton } from "../../actions/board.js";
import { leftOutNote } from "../../actions/exporting.js";
import Button from "../../components/Button.jsx";
import TextField from "../../components/TextField.jsx";
import { lookOf, relatedSound, remixedSound } from "../../store/boards.js";
import { edit, endGesture, useEditor } from "../../store/editorStore.js";
import panel from "../panel.module.css";
import LookFields from "./LookFields.jsx";
import { boardName } from "./wording.js";

const choose = (look) =>
  edit("Name the button", (project) => chooseLook(project, look), "look");

export default function NewButtonForm({
  className,
  fieldsClass,
  footerClass,
  children,
  ...rest
}) {
  const look = useEditor(useShallow(lookOf));
  const isTyped = useEditor(({ project }) => "label" in (project.button ?? {}));
  const related = useEditor(relatedSound);
  const isRemix = useEditor((state) => Boolean(remixedSound(state)));
  const name = useEditor(boardName);
  const note = useEditor(leftOutNote);
  const problem = labelProblem(look.label);
  const ifValid = (finish) => (event) => {
    event.preventDefault();
    if (!problem) finish();
  };

  const adding = { label: `Add to ${name}`, run: addButton };
  const replacing = related && {
    label: `Replace ${related.label}`,
    run: replaceButton,
  };
  const [main, other] = isRemix ? [replacing, adding] : [adding, replacing];

  return (
    <form
      aria-label="New button"
      className={className}
      onSubmit={ifValid(main.run)}
      onBlur={endGesture}
    >
      <div className={fieldsClass}>
        <LookFields look={look} onChange={choose}>
          <TextField
            label="Label"
            enterKeyHint="done"
            value={look.label}
            problem={problem}
            onFocus={(event) => isTyped || event.target.select()}
            onChange={(label) => choose({ label })}
            {...rest}
          />
        </LookFields>
        {children}
      </div>
      <div className={footerClass}>
        <div className={panel.buttons}>
          {other && <Button label={other.label} onClick={ifValid(other.run)} />}
          <Button
            type="submit"
            label={main.label}
            icon={isRemix ? Replace : Plus}
            note={note}
            look="primary"
          />
        </div>
      </div>
    </form>
  );
}
