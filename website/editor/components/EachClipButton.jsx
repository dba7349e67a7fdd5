/**
 * EachClipButton.jsx
 * With several clips, offers to make a button of each.
 */

import { LayoutGrid } from "lucide-react";

import { openDialog, useEditor } from "../store/editorStore.js";
import Button from "./Button.jsx";

export default function EachClipButton() {
  const count = useEditor(({ project }) => project.clips.length);
  return (
    count > 1 && (
      <Button
        label="One button each"
        icon={LayoutGrid}
        onClick={() => openDialog({ name: "eachClip" })}
      />
    )
  );
}
