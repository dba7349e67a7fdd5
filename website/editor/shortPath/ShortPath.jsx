/**
 * ShortPath.jsx
 * A small screen's way from a sound to a button: the part, a voice, a name.
 * Props: onTracks (opens the timeline).
 */

import { ChartNoAxesGantt } from "lucide-react";
import { useEffect, useState } from "react";

import Button from "../components/Button.jsx";
import useGroups from "../panels/board/useGroups.js";
import VoicesPanel from "../panels/VoicesPanel.jsx";
import { isPlaced } from "../store/boards.js";
import {
  currentClip,
  openPanel,
  select,
  useEditor,
} from "../store/editorStore.js";
import NameStep from "./NameStep.jsx";
import PartStep from "./PartStep.jsx";
import styles from "./ShortPath.module.css";

const STEPS = ["Part", "Voice", "Name"];

function firstStep() {
  const state = useEditor.getState();
  return isPlaced(state) && !state.placed.untouched ? "Name" : "Part";
}

function VoiceStep() {
  const clip = useEditor(currentClip);
  useEffect(() => {
    if (!clip) select([useEditor.getState().project.clips[0].id]);
  }, [clip]);
  return clip && <VoicesPanel clip={clip} />;
}

export default function ShortPath({ onTracks }) {
  const [step, setStep] = useState(firstStep);
  const ready = useGroups();
  useEffect(() => {
    openPanel(step === "Name" ? "board" : "voices");
    // Here, whatever asks for the Board panel gets the last step.
    return useEditor.subscribe(
      ({ panel }) => panel === "board" && setStep("Name"),
    );
  }, [step]);

  return (
    <main className={styles.path}>
      <nav aria-label="Steps" className={styles.steps}>
        {STEPS.map((name, index) => (
          <button
            key={name}
            type="button"
            aria-current={name === step && "step"}
            onClick={() => setStep(name)}
          >
            <b aria-hidden>{index + 1}</b>
            {name}
          </button>
        ))}
        <Button
          label="Tracks"
          icon={ChartNoAxesGantt}
          look="quiet"
          onClick={onTracks}
        />
      </nav>
      <div key={step} className={styles.step}>
        {step === "Part" && <PartStep onNext={() => setStep("Voice")} />}
        {step === "Voice" && <VoiceStep />}
        {step === "Name" && ready && <NameStep />}
      </div>
    </main>
  );
}
