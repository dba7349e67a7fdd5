/**
 * Toolbar.jsx
 * The tools and edits for the timeline. What does not fit is in its menu.
 */

import { Ellipsis } from "lucide-react";

import CommandButton from "./CommandButton.jsx";
import Menu from "./Menu.jsx";
import styles from "./Toolbar.module.css";

const MORE = [
  ["copy", "cut", "paste"],
  ["trimSilence", "reverse", "loopClip"],
  ["exportHere", "addTrack"],
  ["snapping", "zoomIn", "zoomOut", "fitAll"],
];

export default function Toolbar() {
  return (
    <div className={styles.toolbar}>
      <div role="group" aria-label="Tool" className={styles.tools}>
        <CommandButton id="moveTool" />
        <CommandButton id="rangeTool" />
        <CommandButton id="envelopeTool" />
      </div>
      <CommandButton id="split" text="wide" />
      <CommandButton id="duplicate" text="wide" />
      <CommandButton id="remove" text="wide" />
      <Menu label="More edits" icon={Ellipsis} groups={MORE} />
      <div className={styles.view}>
        <CommandButton id="snapping" />
        <CommandButton id="zoomOut" />
        <CommandButton id="zoomIn" />
      </div>
      <CommandButton id="fit" />
    </div>
  );
}
