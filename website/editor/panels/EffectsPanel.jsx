/**
 * EffectsPanel.jsx
 * Pitch, speed, volume, effects, fades and looping of the selected clips, and the
 * whole sound's fades. None of it changes audio, so all can be taken off again.
 * Props: clip (the one whose values are shown).
 */

import { Eraser } from "lucide-react";
import { useState } from "react";

import { removeEffect, setEffect } from "../../studio/model/clipEffects.js";
import { CLIP_PARAMS, loopClip, updateClip } from "../../studio/model/clips.js";
import { EFFECTS } from "../../studio/model/effects.js";
import { clearEnvelope } from "../../studio/model/envelope.js";
import {
  exportRange,
  fadeSound,
  MAX_EXPORT,
  SOUND_FADES,
} from "../../studio/model/exportWindow.js";
import { slider } from "../../studio/model/params.js";
import { lengthOf } from "../../studio/model/pickedPart.js";
import {
  clipDuration,
  clipEnd,
  passDuration,
} from "../../studio/model/timing.js";
import { editEach, hearClip } from "../actions/editing.js";
import { fitGate } from "../actions/voices.js";
import { play } from "../audio/player.js";
import Button from "../components/Button.jsx";
import CommandButton from "../components/CommandButton.jsx";
import NameField from "../components/NameField.jsx";
import ParamControls from "../components/ParamControls.jsx";
import SwitchRow from "../components/SwitchRow.jsx";
import {
  edit,
  endGesture,
  exportStart,
  isExported,
  targetIds,
  useEditor,
} from "../store/editorStore.js";
import panel from "./panel.module.css";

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
        editEach(
          owner ?? label,
          (project, each) => change(project, each, changes),
          `${clip.id} ${owner} ${id}`,
        )
      }
      onCommit={() => commit(clip)}
    />
  );
}

function Effect({ clip, effect: { id, label, hint, params } }) {
  const values = clip.effects[id];

  async function toggle() {
    const name = `${label} ${values ? "off" : "on"}`;
    const change = values ? removeEffect : setEffect;
    editEach(name, (project, each) => change(project, each.id, id), name);
    if (id === "gate" && !values) await fitGate(name, name);
    commit(clip);
  }

  return (
    <li>
      <SwitchRow
        label={label}
        hint={hint}
        checked={Boolean(values)}
        onChange={toggle}
      />
      {values && (
        <div className={panel.card}>
          <ClipControls
            clip={clip}
            owner={label}
            params={params}
            values={values}
            change={(project, each, changes) =>
              setEffect(project, each.id, id, changes)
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

const fadesUpTo = (max) => SOUND_FADES.map((fade) => ({ ...fade, max }));

function WholeSound() {
  const fades = useEditor(({ project }) => project.fades);
  const length = useEditor(({ project }) => lengthOf(exportRange(project)));

  function hear() {
    endGesture();
    const { project, playing } = useEditor.getState();
    if (!playing) play(exportStart(project));
  }

  return (
    <>
      <h3>The whole sound</h3>
      <div className={panel.card}>
        <ParamControls
          owner="Whole sound"
          params={fadesUpTo(length || MAX_EXPORT)}
          values={fades}
          onChange={(changes, { id, label }) =>
            edit(label, (project) => fadeSound(project, changes), id)
          }
          onCommit={hear}
        />
      </div>
    </>
  );
}

/** True if the export cuts this end off the clip, so that a fade there would not be heard. */
const useCutOff = (clip, time) =>
  useEditor(({ project }) => {
    const { start, end } = exportRange(project) ?? {};
    return (
      clip.start < end && clipEnd(clip) > start && !isExported(project, time)
    );
  });

export default function EffectsPanel({ clip }) {
  const count = useEditor((state) => targetIds(state).length);
  const cutOff = [useCutOff(clip, clip.start), useCutOff(clip, clipEnd(clip))];
  const fades = fadesUpTo(Math.min(MAX_EXPORT, clipDuration(clip))).filter(
    (_, end) => !cutOff[end],
  );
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
        <h2>{count > 1 ? `${count} clips` : clip.name}</h2>
      </div>
      <div className={panel.card}>
        <ClipControls
          clip={clip}
          params={[...CLIP_PARAMS, ...fades]}
          change={(project, { id }, changes) =>
            updateClip(project, id, changes)
          }
        />
        {clip.loop && (
          <ClipControls
            clip={clip}
            params={[turns]}
            values={{ turns: clip.loop.duration / pass }}
            change={(project, each, changes) =>
              loopClip(project, each.id, changes.turns * passDuration(each))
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
              editEach("Clear drawn volume", (project, { id }) =>
                clearEnvelope(project, id),
              )
            }
          />
        )}
      </div>
      <WholeSound />
      <h3>Effects</h3>
      <EffectList key={`effects of ${clip.id}`} clip={clip} />
      <NameField
        key={clip.id}
        label="Clip name"
        value={clip.name}
        change={(project, name) => updateClip(project, clip.id, { name })}
      />
    </div>
  );
}
