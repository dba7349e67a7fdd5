/**
 * SidePanel.jsx
 * The tabs, and the open panel.
 * Props: panel (its ID), and where it can be put away, away and onAway(away).
 */

import { ChevronDown } from "lucide-react";
import { useEffect, useState } from "react";

import { splitOutRange } from "../actions/editing.js";
import Button from "../components/Button.jsx";
import LoadBoundary from "../components/LoadBoundary.jsx";
import {
  currentClip,
  openPanel,
  select,
  useEditor,
} from "../store/editorStore.js";
import { formatTime } from "../utils/format.js";
import { focusPanel, tabIdOf } from "./focusPanel.js";
import shared from "./panel.module.css";
import { PANEL_CONTENTS } from "./panelContents.js";
import { PANELS } from "./panels.js";
import styles from "./SidePanel.module.css";

function ClipChooser() {
  const clips = useEditor(({ project }) => project.clips);
  return (
    <div className={shared.body}>
      <h2>Which clip?</h2>
      <p className={shared.note}>Select one on the timeline, or here.</p>
      <ul className={shared.rows}>
        {clips.map(({ id, name, start }) => (
          <li key={id} className={shared.row}>
            <button
              type="button"
              className={shared.rowText}
              onClick={() => select([id])}
            >
              <strong>{name}</strong> <small>from {formatTime(start)}</small>
            </button>
          </li>
        ))}
      </ul>
    </div>
  );
}

function RangeOffer() {
  const hasRange = useEditor(({ range }) => Boolean(range));
  return (
    hasRange && (
      <p className={styles.offer}>
        This changes a whole clip.
        <Button label="Change only the range" onClick={splitOutRange} />
      </p>
    )
  );
}

export default function SidePanel({ panel, away, onAway }) {
  const hasClips = useEditor(({ project }) => project.clips.length > 0);
  const Content = PANEL_CONTENTS[panel];
  const { needsClip } = PANELS.find(({ id }) => id === panel);
  const clip = useEditor((state) => (needsClip ? currentClip(state) : null));
  const usable = PANELS.filter((other) => hasClips || !other.needsClip);

  // Laid out a frame after the timeline: both at once would hold the page up.
  const [filled, setFilled] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(setFilled, 0, true));
    return () => cancelAnimationFrame(frame);
  }, []);

  function choose(id) {
    onAway?.(id === panel && !away);
    openPanel(id);
  }

  function onKeyDown(event) {
    const at = usable.findIndex(({ id }) => id === panel);
    const to = { ArrowRight: at + 1, ArrowLeft: at - 1, Home: 0, End: -1 }[
      event.key
    ];
    if (to === undefined) return;
    event.preventDefault();
    focusPanel(usable.at(to % usable.length).id);
  }

  return (
    <aside aria-label="Panels" className={styles.side}>
      <div className={styles.bar}>
        <div
          role="tablist"
          aria-label="Panels"
          className={styles.tabs}
          onKeyDown={onKeyDown}
        >
          {usable.map(({ id, label, icon: Icon }) => (
            <button
              key={id}
              id={tabIdOf(id)}
              type="button"
              role="tab"
              aria-selected={id === panel && !away}
              tabIndex={id === panel ? 0 : -1}
              onClick={() => choose(id)}
            >
              <Icon size={20} aria-hidden />
              {label}
            </button>
          ))}
        </div>
        {onAway && !away && (
          <Button
            label="Put the panel away"
            icon={ChevronDown}
            look="quiet"
            text="never"
            onClick={() => onAway(true)}
          />
        )}
      </div>
      <div
        hidden={away}
        key={panel}
        role="tabpanel"
        tabIndex={-1}
        aria-labelledby={tabIdOf(panel)}
        className={styles.content}
      >
        {needsClip && <RangeOffer />}
        <LoadBoundary>
          {filled &&
            !away &&
            (needsClip && !clip ? <ClipChooser /> : <Content clip={clip} />)}
        </LoadBoundary>
      </div>
    </aside>
  );
}
