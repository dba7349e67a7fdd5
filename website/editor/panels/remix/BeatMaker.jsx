/**
 * BeatMaker.jsx
 * Slices the clip onto pads, and sequences them.
 * Props: remix(method, ...args), onKeep(makeAudio, label), both memoised.
 */

import { Check, Dices, Eraser } from "lucide-react";
import { useCallback, useEffect, useState } from "react";

import { MAX_EXPORT } from "../../../studio/model/exportWindow.js";
import { slider } from "../../../studio/model/params.js";
import {
  barCount,
  createPattern,
  SEQUENCER_PARAMS,
  toggleStep,
} from "../../../studio/model/pattern.js";
import { audition, useAudition } from "../../audio/audition.js";
import Button from "../../components/Button.jsx";
import Choices from "../../components/Choices.jsx";
import ParamControls from "../../components/ParamControls.jsx";
import { edit, endGesture, useEditor } from "../../store/editorStore.js";
import classes from "../../utils/classes.js";
import AuditionButton from "../AuditionButton.jsx";
import panel from "../panel.module.css";
import useMade from "../useMade.js";
import styles from "./BeatMaker.module.css";
import Pads from "./Pads.jsx";
import Steps from "./Steps.jsx";

const BEAT = "beat";
const SLICE_MODES = [
  { value: "onsets", label: "Slice at each sound" },
  { value: "even", label: "Slice evenly" },
];
const SLICE_PARAMS = {
  onsets: [
    slider("sensitivity", "Sensitivity", [0, 50, 100], "%", { step: 5 }),
  ],
  even: [slider("count", "Slices", [2, 8, 16], "")],
};
// Steps that make a first beat of any sound, so that Play has something to play.
const GROOVE = { 0: 0, 3: 0, 4: 1, 6: 0, 8: 2, 10: 0, 11: 0, 12: 1, 14: 3 };
const FIRST = {
  slicing: { mode: null, sensitivity: 50, count: 8 },
  pattern: { ...createPattern(), bars: 2, steps: null },
};

const stepsFrom = (sliceAt) =>
  createPattern().steps.map((_, step) =>
    [sliceAt(step)].filter(Number.isInteger),
  );

/** The beat being built rides on the project, for undo, autosave and project files. */
function change(part, changes, gesture) {
  edit(
    "Change beat",
    ({ beat = FIRST, ...project }) => ({
      ...project,
      beat: { ...beat, [part]: { ...beat[part], ...changes } },
    }),
    gesture,
  );
}

export default function BeatMaker({ remix, onKeep }) {
  const { slicing, pattern: stored } = useEditor(
    ({ project }) => project.beat ?? FIRST,
  );
  const sliced = useMade(
    useCallback(() => remix("slice", slicing), [remix, slicing]),
  );
  const pads = sliced?.pads ?? [];
  const mode = slicing.mode ?? sliced?.mode ?? "onsets";
  const [chosen, setChosen] = useState(0);
  const count = pads.length;
  const pad = Math.min(chosen, Math.max(0, count - 1));

  const patternNow = useCallback(
    () => ({
      ...stored,
      steps: stored.steps ?? stepsFrom((step) => GROOVE[step] % count),
    }),
    [stored, count],
  );
  const makeAudio = useCallback(
    () => remix("sequence", slicing, patternNow()),
    [remix, slicing, patternNow],
  );
  const keep = useCallback(
    () => onKeep(makeAudio, "Beat"),
    [onKeep, makeAudio],
  );
  useEffect(() => {
    if (useAudition.getState().key === BEAT)
      audition(BEAT, makeAudio, { loop: true, keep });
  }, [makeAudio, keep]);

  const pattern = patternNow();
  const bars = SEQUENCER_PARAMS.find(({ id }) => id === "bars");
  const mostBars = barCount({ ...pattern, bars: bars.max });
  const empty = !pattern.steps.flat().some((slice) => slice < count);
  const setSteps = (steps) => change("pattern", { steps });
  const shuffle = () =>
    setSteps(
      stepsFrom(
        (step) =>
          Math.random() < [1, 0.25, 0.7, 0.35][step % 4] &&
          Math.floor(Math.random() * count),
      ),
    );

  return (
    <>
      <Pads pads={pads} chosen={pad} onChoose={setChosen} />
      <div className={panel.heading}>
        <h3>When pad {pad + 1} plays</h3>
        <Button
          label="Shuffle the steps"
          icon={Dices}
          look="quiet"
          text="never"
          onClick={shuffle}
        />
        <Button
          label="Clear the steps"
          icon={Eraser}
          look="quiet"
          text="never"
          onClick={() => setSteps(createPattern().steps)}
        />
      </div>
      <Steps
        pattern={pattern}
        padCount={count}
        pad={pad}
        auditionKey={BEAT}
        onToggle={(step) => setSteps(toggleStep(pattern, step, pad).steps)}
      />
      <div className={panel.card}>
        <ParamControls
          params={SEQUENCER_PARAMS.map((param) =>
            param === bars ? { ...bars, max: mostBars } : param,
          )}
          values={{ ...pattern, bars: barCount(pattern) }}
          onChange={(changes, { id }) => change("pattern", changes, id)}
          onCommit={endGesture}
        />
      </div>
      {mostBars < bars.max && (
        <p className={panel.note}>
          At this tempo, {mostBars} bars fit in {MAX_EXPORT} s.
        </p>
      )}
      <Choices
        label="Slicing"
        options={SLICE_MODES}
        value={mode}
        onChange={(next) => change("slicing", { mode: next })}
      />
      <div className={panel.card}>
        <ParamControls
          params={SLICE_PARAMS[mode]}
          values={slicing}
          onChange={(changes, { id }) =>
            change("slicing", { ...changes, mode }, id)
          }
          onCommit={endGesture}
        />
      </div>
      <div className={classes(panel.footer, styles.footer)}>
        <div className={panel.buttons}>
          <AuditionButton
            id={BEAT}
            label="Hear the beat"
            loop
            makeAudio={makeAudio}
            keep={keep}
          />
          <Button
            label="Keep"
            icon={Check}
            look="primary"
            disabled={empty}
            onClick={keep}
          />
        </div>
      </div>
    </>
  );
}
