/**
 * EffectsPanel.jsx
 * Everything about one clip: pitch, speed, volume, effects, fades and looping.
 * None of it changes the clip's audio, so all of it can be taken off again.
 * Props: clip.
 */

import { Eraser } from "lucide-react";
import { useState } from "react";

import { removeEffect, setEffect } from "../../studio/model/clipEffects.js";
import { CLIP_PARAMS, loopClip } from "../../studio/model/clips.js";
import { EFFECTS } from "../../studio/model/effects.js";
import { clearEnvelope } from "../../studio/model/envelope.js";
import { MAX_EXPORT } from "../../studio/model/exportWindow.js";
import { slider } from "../../studio/model/params.js";
import { pickedSettings, updatePicked } from "../../studio/model/pickedPart.js";
import { clipDuration, passDuration } from "../../studio/model/timing.js";
import { hearClip } from "../actions/editing.js";
import Button from "../components/Button.jsx";
import CommandButton from "../components/CommandButton.jsx";
import NameField from "../components/NameField.jsx";
import ParamControls from "../components/ParamControls.jsx";
import { edit, endGesture, useEditor } from "../store/editorStore.js";
import styles from "./EffectsPanel.module.css";
import panel from "./panel.module.css";

const FINE = { step: 0.01 };

/** Ends the step of undo and plays the result, unless it is playing already. */
function commit(clip) {
  endGesture();
  if (!useEditor.getState().playing) hearClip(clip.id);
}

function ClipControls({ clip, params, values = clip, owner, change }) {
  return (
    <ParamControls
      owner={owner}
      params={params}
      values={values}
      onChange={(changes, { id, label }) =>
        edit(
          owner ?? label,
          (project) => change(project, changes),
          `${clip.id} ${owner} ${id}`,
        )
      }
      onCommit={() => commit(clip)}
    />
  );
}

function Effect({ clip, effect: { id, label, hint, params } }) {
  const values = clip.effects[id];

  function toggle() {
    edit(`${label} ${values ? "off" : "on"}`, (project) =>
      (values ? removeEffect : setEffect)(project, clip.id, id),
    );
    commit(clip);
  }

  return (
    <li>
      <label className={panel.row}>
        <span className={panel.rowText}>
          <strong>{label}</strong> <small>{hint}</small>
        </span>
        <input
          type="checkbox"
          role="switch"
          aria-label={label}
          className={styles.switch}
          checked={Boolean(values)}
          onChange={toggle}
        />
      </label>
      {values && (
        <div className={panel.card}>
          <ClipControls
            clip={clip}
            owner={label}
            params={params}
            values={values}
            change={(project, changes) =>
              setEffect(project, clip.id, id, changes)
            }
          />
        </div>
      )}
    </li>
  );
}

/** Those that are on come first. The order then holds, so that no row jumps from under a finger. */
function EffectList({ clip }) {
  const isOff = ({ id }) => !clip.effects[id];
  const [order] = useState(() =>
    EFFECTS.toSorted((a, b) => isOff(a) - isOff(b)),
  );
  return (
    <ul aria-label="Effects" className={panel.rows}>
      {order.map((effect) => (
        <Effect key={effect.id} clip={clip} effect={effect} />
      ))}
    </ul>
  );
}

export default function EffectsPanel({ clip }) {
  const window = useEditor(({ project }) => project.window);
  const update = (project, changes) => updatePicked(project, clip.id, changes);
  const longestFade = Math.min(MAX_EXPORT, clipDuration(clip));
  const fades = [
    slider("fadeIn", "Fade in", [0, 0, longestFade], "s", FINE),
    slider("fadeOut", "Fade out", [0, 0, longestFade], "s", FINE),
  ];
  const pass = passDuration(clip);
  const turns = slider(
    "turns",
    "Loop",
    [1, 2, Math.max(8, Math.ceil(MAX_EXPORT / pass))],
    "×",
    { step: 0.25 },
  );

  return (
    <div className={panel.body}>
      <div className={panel.heading}>
        <h2>{clip.name}</h2>
      </div>
      <div className={panel.card}>
        <ClipControls
          clip={clip}
          params={[...CLIP_PARAMS, ...fades]}
          values={pickedSettings(clip, window)}
          change={update}
        />
        {clip.loop && (
          <ClipControls
            clip={clip}
            params={[turns]}
            values={{ turns: clip.loop.duration / pass }}
            change={(project, changes) =>
              loopClip(project, clip.id, changes.turns * pass)
            }
          />
        )}
      </div>
      <div className={panel.buttons}>
        <CommandButton id="reverse" look="outline" text="always" />
        <CommandButton
          id="loopClip"
          label="Loop"
          look="outline"
          text="always"
        />
        <CommandButton id="trimSilence" look="outline" text="always" />
        {clip.envelope.length > 0 && (
          <Button
            label="Clear drawn volume"
            icon={Eraser}
            onClick={() =>
              edit("Clear drawn volume", (project) =>
                clearEnvelope(project, clip.id),
              )
            }
          />
        )}
      </div>
      <EffectList key={`effects of ${clip.id}`} clip={clip} />
      <NameField
        key={clip.id}
        label="Clip name"
        value={clip.name}
        change={(project, name) => update(project, { name })}
      />
    </div>
  );
}
