/**
 * RemixPanel.jsx
 * The ways to remix a clip. What is kept takes its place, as an ordinary clip.
 * Props: clip.
 */

import { Check } from "lucide-react";
import { useCallback, useEffect, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { remixRange } from "../../../studio/model/exportWindow.js";
import { pickIn } from "../../../studio/model/pickedPart.js";
import { TRANSFORMS } from "../../../studio/model/transforms.js";
import { keepRemix } from "../../actions/adding.js";
import { stopAudition } from "../../audio/audition.js";
import { callOnProject } from "../../audio/engine.js";
import Choices from "../../components/Choices.jsx";
import { useEditor } from "../../store/editorStore.js";
import { engineWorkers, warmUp } from "../../workers/clients.js";
import panel from "../panel.module.css";
import Recipe from "../Recipe.jsx";
import BeatMaker from "./BeatMaker.jsx";
import Surprises from "./Surprises.jsx";

const MODES = [
  { value: "beat", label: "Beat" },
  ...TRANSFORMS.map(({ id, label }) => ({ value: id, label })),
  { value: "surprise", label: "Surprise me" },
];

// The workers that make surprises start once the slices have had their turn.
const WARM_UP_MS = 150;

export default function RemixPanel({ clip }) {
  const [mode, setMode] = useState("beat");
  const range = useEditor(
    useShallow(({ project }) => remixRange(project, clip)),
  );
  // Only the clip and its range decide what is remixed.
  const remix = useCallback(
    (method, ...args) => {
      const clips = [{ ...clip, picked: pickIn(clip, range) }];
      const project = { ...useEditor.getState().project, clips };
      return callOnProject(method, project, clip.id, ...args);
    },
    [clip, range],
  );
  const transform = useCallback(
    (id, values) => remix("transform", id, values),
    [remix],
  );
  const keep = useCallback(
    (makeAudio, label) => keepRemix(clip, makeAudio, label),
    [clip],
  );
  const recipe = TRANSFORMS.find(({ id }) => id === mode);
  useEffect(() => stopAudition, [mode, clip]);
  useEffect(() => {
    const timer = setTimeout(() => engineWorkers.forEach(warmUp), WARM_UP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <div className={panel.body}>
      <h2 className="unseen">Remix {clip.name}</h2>
      <Choices
        label="Kind of remix"
        options={MODES}
        value={mode}
        onChange={setMode}
      />
      {recipe && (
        <Recipe
          key={mode}
          recipe={recipe}
          make={transform}
          keepLabel="Keep"
          keepIcon={Check}
          onKeep={keep}
          isRemix
        />
      )}
      {mode === "surprise" && <Surprises remix={remix} onKeep={keep} />}
      {mode === "beat" && <BeatMaker remix={remix} onKeep={keep} />}
    </div>
  );
}
