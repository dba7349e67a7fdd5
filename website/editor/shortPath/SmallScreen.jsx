/**
 * SmallScreen.jsx
 * What a small screen shows of a project with clips: the short path, or the timeline.
 */

import { useState } from "react";

import Header from "../components/Header.jsx";
import { useAutosave } from "../storage/autosave.js";
import ShortPath from "./ShortPath.jsx";
import TracksScreen from "./TracksScreen.jsx";

export default function SmallScreen() {
  const [onTracks, setOnTracks] = useState(false);
  const draftId = useAutosave((state) => state.draftId);
  if (onTracks) return <TracksScreen onDone={() => setOnTracks(false)} />;
  return (
    <>
      <Header />
      <ShortPath key={draftId} onTracks={() => setOnTracks(true)} />
    </>
  );
}
