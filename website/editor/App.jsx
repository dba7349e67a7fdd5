/**
 * App.jsx
 * The editor's page: header, timeline, side panel, dialogs and notices. A small
 * screen shows a sound on the short path, or else on the timeline alone.
 */

import { lazy, useDeferredValue, useEffect } from "react";

import { listenForKeys } from "./actions/keyboard.js";
import styles from "./App.module.css";
import FileDrop from "./components/FileDrop.jsx";
import Header from "./components/Header.jsx";
import LoadBoundary from "./components/LoadBoundary.jsx";
import Notices from "./components/Notices.jsx";
import Toolbar from "./components/Toolbar.jsx";
import Transport from "./components/Transport.jsx";
import Welcome from "./components/Welcome.jsx";
import RecordDialog from "./dialogs/RecordDialog.jsx";
import SidePanel from "./panels/SidePanel.jsx";
import { useEditor } from "./store/editorStore.js";
import Picture from "./timeline/Picture.jsx";
import Timeline from "./timeline/Timeline.jsx";
import keepFocus from "./utils/keepFocus.js";
import useMedia from "./utils/useMedia.js";

// A tablet with its keyboard up is as low as a phone on its side, but wider.
const SMALL_SCREEN = "(width < 640px), (width < 960px) and (height < 500px)";

const SmallScreen = lazy(() => import("./shortPath/SmallScreen.jsx"));

const DIALOGS = {
  record: RecordDialog,
  eachClip: lazy(() => import("./dialogs/EachClipDialog.jsx")),
  sound: lazy(() => import("./dialogs/SoundDialog.jsx")),
  projects: lazy(() => import("./dialogs/ProjectsDialog.jsx")),
  shortcuts: lazy(() => import("./dialogs/ShortcutsDialog.jsx")),
  track: lazy(() => import("./dialogs/TrackDialog.jsx")),
};

function Studio({ hasClips }) {
  const panel = useEditor((state) => state.panel);
  // With no clips, only the panels that can supply one are of any use.
  const supplying = panel === "sounds" || panel === "board";
  const shownPanel = hasClips ? (panel ?? "voices") : supplying ? panel : null;
  return (
    <main
      className={styles.main}
      data-panel={shownPanel}
      data-empty={!hasClips}
    >
      <div className={styles.stage}>
        {hasClips ? (
          <>
            <Toolbar />
            <Timeline />
            <Picture className={styles.picture} />
            <Transport />
          </>
        ) : (
          <Welcome compact={supplying} />
        )}
      </div>
      {shownPanel && <SidePanel panel={shownPanel} />}
    </main>
  );
}

export default function App() {
  const loaded = useDeferredValue(useEditor((state) => state.loaded));
  const anyClips = useEditor(({ project }) => project.clips.length > 0);
  // Putting up the timeline is the largest render, so it is one that React can pause.
  const hasClips = useDeferredValue(anyClips) && anyClips;
  const isSmall = useMedia(SMALL_SCREEN);
  const dialog = useEditor((state) => state.dialog);
  const OpenDialog = DIALOGS[dialog?.name];

  useEffect(listenForKeys, []);
  useEffect(keepFocus, []);

  return (
    <div className={styles.page}>
      {loaded && hasClips && isSmall ? (
        <LoadBoundary fallback={<Header />}>
          <SmallScreen />
        </LoadBoundary>
      ) : (
        <>
          <Header />
          {loaded && <Studio hasClips={hasClips} />}
        </>
      )}
      {OpenDialog && (
        <LoadBoundary>
          <OpenDialog {...dialog} />
        </LoadBoundary>
      )}
      <Notices />
      <FileDrop />
    </div>
  );
}
