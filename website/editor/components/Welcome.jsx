/**
 * Welcome.jsx
 * What an empty timeline shows: the ways to get a first sound.
 * Props: compact (beside an open panel).
 */

import {
  ChevronRight,
  FolderOpen,
  Library,
  LayoutGrid,
  Sparkles,
} from "lucide-react";

import { openExample } from "../actions/example.js";
import { pickArchive } from "../actions/opening.js";
import { shownGroup } from "../store/boards.js";
import { openPanel, useEditor } from "../store/editorStore.js";
import classes from "../utils/classes.js";
import { nthSwatch, paintedIn } from "../utils/swatches.js";
import CommandButton from "./CommandButton.jsx";
import styles from "./Welcome.module.css";

// The heights of the picture's bars, in ninths.
const BARS = [..."12358653247974213686421235753211"];
const FACES = ["🐿️", "🤖", "👻"];

function Way({ icon: Icon, label, detail, onClick }) {
  return (
    <li>
      <button type="button" onClick={onClick}>
        <Icon size={22} aria-hidden />
        <span>
          <strong>{label}</strong> {detail}
        </span>
        <ChevronRight size={20} aria-hidden />
      </button>
    </li>
  );
}

export default function Welcome({ compact }) {
  const board = useEditor((state) => shownGroup(state) ?? state.board);
  return (
    <div className={classes(styles.welcome, compact && styles.compact)}>
      <div className={styles.picture} aria-hidden>
        <div className={styles.bars}>
          {BARS.map((height, index) => (
            <i key={index} style={{ "--height": height }} />
          ))}
        </div>
        {FACES.map((face, index) => (
          <b key={face} style={paintedIn(nthSwatch(2 * index + 7))}>
            {face}
          </b>
        ))}
      </div>
      <h2>Make a sound for your friends</h2>
      <p>
        Say something, give it a silly voice and put it on a button. Your audio
        never leaves this device.
      </p>
      <div className={styles.actions}>
        <CommandButton id="record" look="primary" text="always" />
        <CommandButton id="addAudio" look="outline" text="always" />
      </div>
      <ul className={styles.ways}>
        <Way
          icon={LayoutGrid}
          label={board ? `${board.emoji} ${board.name}` : "Your groups"}
          detail={
            board
              ? "New sounds go here. See its buttons"
              : "Remix a button that you already have"
          }
          onClick={() => openPanel("board")}
        />
        <Way
          icon={Sparkles}
          label="Try an example"
          detail="A small mix to play with"
          onClick={openExample}
        />
        <Way
          icon={Library}
          label="Browse the library"
          detail="Ready-made sounds, tones and arcade effects"
          onClick={() => openPanel("sounds")}
        />
        <Way
          icon={FolderOpen}
          label="Open a group or project"
          detail="Remix the sounds in a .bingbong file"
          onClick={pickArchive}
        />
      </ul>
      <p className={styles.drop}>
        You can also drop files anywhere on this page.
      </p>
    </div>
  );
}
