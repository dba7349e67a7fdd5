/**
 * Recipe.jsx
 * A sound made from a few settings, with its waveform: a generator or a remix effect.
 * Props: recipe ({id, label, hint, params}), make(id, values) (memoised),
 * keepLabel, keepIcon, onKeep(makeAudio, label), isRemix.
 */

import { useCallback, useRef, useState } from "react";

import { defaultsOf } from "../../studio/model/params.js";
import { audition } from "../audio/audition.js";
import Button from "../components/Button.jsx";
import ParamControls from "../components/ParamControls.jsx";
import Wave from "../components/Wave.jsx";
import AuditionButton from "./AuditionButton.jsx";
import panel from "./panel.module.css";
import styles from "./Recipe.module.css";
import useMade from "./useMade.js";

export default function Recipe({
  recipe,
  make,
  keepLabel,
  keepIcon,
  onKeep,
  isRemix,
}) {
  const { id, label, hint, params } = recipe;
  const [values, setValues] = useState(() => defaultsOf(params));
  // A chip commits in the same event as its change, before the state has it.
  const latest = useRef(values);
  const audio = useMade(
    useCallback(() => make(id, values), [make, id, values]),
  );
  const makeAudio = () => make(id, latest.current);
  const keep = () => onKeep(makeAudio, label);
  const heard = isRemix ? { keep } : {};

  function onChange(changes) {
    latest.current = { ...latest.current, ...changes };
    setValues(latest.current);
  }

  return (
    <section aria-label={label} className={styles.recipe}>
      <div className={panel.heading}>
        <h3>
          {label} <small>{hint}</small>
        </h3>
      </div>
      <div className={styles.picture}>
        {audio && <Wave audio={audio} className={styles.wave} />}
      </div>
      <ParamControls
        owner={label}
        params={params}
        values={values}
        onChange={onChange}
        onCommit={() => audition(id, makeAudio, heard)}
      />
      <div className={panel.buttons}>
        <AuditionButton
          id={id}
          label="Hear it"
          makeAudio={makeAudio}
          {...heard}
        />
        <Button
          label={keepLabel}
          icon={keepIcon}
          look="primary"
          onClick={keep}
        />
      </div>
    </section>
  );
}
