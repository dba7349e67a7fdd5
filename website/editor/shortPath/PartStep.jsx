/**
 * PartStep.jsx
 * Choosing the part that becomes the sound.
 * Props: onNext.
 */

import { ArrowRight, Pause, Play } from "lucide-react";
import { useRef } from "react";

import { exportRange, MAX_EXPORT } from "../../studio/model/exportWindow.js";
import { lengthOf } from "../../studio/model/pickedPart.js";
import { projectEnd } from "../../studio/model/project.js";
import Button from "../components/Button.jsx";
import CommandButton from "../components/CommandButton.jsx";
import EachClipButton from "../components/EachClipButton.jsx";
import panel from "../panels/panel.module.css";
import { useEditor } from "../store/editorStore.js";
import LeftOut from "../timeline/LeftOut.jsx";
import Overview from "../timeline/Overview.jsx";
import Picture from "../timeline/Picture.jsx";
import useScrollAndZoom from "../timeline/useScrollAndZoom.js";
import { formatLength, formatTime } from "../utils/format.js";
import PartStrip from "./PartStrip.jsx";
import styles from "./ShortPath.module.css";

export default function PartStep({ onNext }) {
  const project = useEditor((state) => state.project);
  const playing = useEditor((state) => state.playing);
  const range = exportRange(project);
  const picker = useRef();
  useScrollAndZoom(picker);
  return (
    <>
      <div className={styles.part}>
        <Picture className={styles.picture} />
        <div ref={picker} className={styles.picker}>
          <div className={styles.caption}>
            <h2>Choose the part</h2>
            <p className={panel.note}>
              {range
                ? `${formatLength(lengthOf(range))} from ${formatTime(range.start, 1)}`
                : "Every track is muted"}
            </p>
          </div>
          {projectEnd(project) > MAX_EXPORT && <Overview />}
          <PartStrip />
          <LeftOut />
        </div>
      </div>
      <div className={styles.footer}>
        <div className={panel.buttons}>
          <CommandButton
            id="play"
            label={playing ? "Pause" : "Play"}
            icon={playing ? Pause : Play}
            look="outline"
            text="always"
          />
          <EachClipButton />
          <Button
            label="Next"
            icon={ArrowRight}
            look="primary"
            onClick={onNext}
          />
        </div>
      </div>
    </>
  );
}
