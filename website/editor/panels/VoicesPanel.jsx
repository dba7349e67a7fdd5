/**
 * VoicesPanel.jsx
 * One-click voices for the selected clips, heard as soon as they are chosen.
 * Props: clip.
 */

import { LayoutGrid } from "lucide-react";

import { VOICES } from "../../studio/model/voices.js";
import { leftOutNote } from "../actions/exporting.js";
import { chooseVoice } from "../actions/voices.js";
import Button from "../components/Button.jsx";
import CommandButton from "../components/CommandButton.jsx";
import { useEditor } from "../store/editorStore.js";
import { nthSwatch, paintedIn } from "../utils/swatches.js";
import { focusPanel } from "./focusPanel.js";
import panel from "./panel.module.css";
import VoiceOverMusic from "./VoiceOverMusic.jsx";
import styles from "./VoicesPanel.module.css";

const CHOICES = [{ id: null, label: "Plain", emoji: "🙂" }, ...VOICES];

export default function VoicesPanel({ clip }) {
  const note = useEditor(leftOutNote);
  const plain =
    clip.pitch === 0 &&
    clip.speed === 1 &&
    Object.keys(clip.effects).length === 0;
  return (
    <>
      <div className={panel.body}>
        <div className={panel.buttons}>
          <CommandButton
            id="cleanUp"
            look="outline"
            text="always"
            hint="Less noise, no long pauses and an even level"
          />
          <CommandButton id="trimSilence" look="outline" text="always" />
        </div>
        <VoiceOverMusic />
        <h2 className={styles.title}>Give “{clip.name}” a voice</h2>
        <div className={styles.voices}>
          {CHOICES.map((voice, index) => (
            <button
              key={voice.label}
              type="button"
              aria-pressed={voice.id ? voice.id === clip.voice : plain}
              className={styles.voice}
              style={paintedIn(nthSwatch(index))}
              onClick={() => chooseVoice(clip, voice)}
            >
              <span aria-hidden>{voice.emoji}</span>
              {voice.label}
            </button>
          ))}
        </div>
        <p className={panel.note}>
          A voice is a set of effects. Adjust any of them under Effects.
        </p>
      </div>
      <div className={panel.footer}>
        <div className={panel.buttons}>
          <Button
            label="Make a button"
            icon={LayoutGrid}
            note={note}
            look="primary"
            onClick={() => focusPanel("board")}
          />
        </div>
      </div>
    </>
  );
}
