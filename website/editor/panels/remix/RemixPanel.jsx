/**
 * RemixPanel.jsx
 * The ways to remix a clip. What is kept takes its place, as an ordinary clip.
 * Props: clip.
 */

import { Check } from "lucide-react";
import { useCallback, useEffect, useState } from "react";

import { TRANSFORMS } from "../../../studio/model/transforms.js";
import { keepRemix } from "../../actions/adding.js";
import { stopAudition } from "../../audio/audition.js";
import { callOnProject } from "../../audio/engine.js";
import Choices from "../../components/Choices.jsx";
import { useEditor } from "../../store/editorStore.js";
import panel from "../panel.module.css";
import Recipe from "../Recipe.jsx";
import BeatMaker from "./BeatMaker.jsx";
import Surprises from "./Surprises.jsx";

const MODES = [
  { value: "beat", label: "Beat" },
  ...TRANSFORMS.map(({ id, label }) => ({ value: id, label })),
  { value: "surprise", label: "Surprise me" },
];

export default function RemixPanel({ clip }) {
  const [mode, setMode] = useState("beat");
  const window = useEditor(({ project }) => project.window);
  // Only the clip and the window decide what is remixed.
  const remix = useCallback(
    (method, ...args) =>
      callOnProject(
        method,
        { ...useEditor.getState().project, clips: [clip], window },
        clip.id,
        ...args,
      ),
    [clip, window],
  );
  const transform = useCallback(
    (id, values) => remix("transform", id, values),
    [remix],
  );
  const keep = (makeAudio, label) => keepRemix(clip, makeAudio, label);
  const recipe = TRANSFORMS.find(({ id }) => id === mode);
  useEffect(() => stopAudition, [mode, clip]);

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
        />
      )}
      {mode === "surprise" && <Surprises remix={remix} onKeep={keep} />}
      {mode === "beat" && <BeatMaker remix={remix} onKeep={keep} />}
    </div>
  );
}
