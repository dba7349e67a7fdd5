/**
 * TracksScreen.jsx
 * The timeline with the whole of a small screen. The panel is put away until a tab is pressed.
 * Props: onDone.
 */

import { useState } from "react";

import Header from "../components/Header.jsx";
import Toolbar from "../components/Toolbar.jsx";
import SidePanel from "../panels/SidePanel.jsx";
import { useEditor } from "../store/editorStore.js";
import Timeline from "../timeline/Timeline.jsx";
import styles from "./TracksScreen.module.css";
import Transport from "../components/Transport.jsx";

export default function TracksScreen({ onDone }) {
  const panel = useEditor((state) => state.panel ?? "voices");
  const [away, setAway] = useState(true);
  return (
    <div className={styles.screen} data-panel={away ? undefined : panel}>
      <Header onDone={onDone} />
      <main className={styles.main}>
        <Toolbar />
        <Timeline />
        <Transport />
        <SidePanel panel={panel} away={away} onAway={setAway} />
      </main>
    </div>
  );
}
