/**
 * HandOver.jsx
 * The ways from the shown board to the app.
 * Props: isLast (nothing else on the screen is its main action).
 */

import { Download, ExternalLink, Share2 } from "lucide-react";

import {
  openApp,
  openBoardInApp,
  saveBoard,
  shareBoard,
} from "../../actions/boardFiles.js";
import Button from "../../components/Button.jsx";
import { holdsKey, shownGroup } from "../../store/boards.js";
import { useEditor } from "../../store/editorStore.js";
import useMedia from "../../utils/useMedia.js";
import panel from "../panel.module.css";

export default function HandOver({ isLast }) {
  const isInApp = useEditor((state) => Boolean(shownGroup(state)));
  const asPack = useEditor(({ board }) => !holdsKey(board));
  const onPhone = useMedia("(pointer: coarse)");
  if (isInApp) {
    return (
      <Button
        label="Open the app"
        icon={ExternalLink}
        look={isLast ? "primary" : "outline"}
        onClick={openApp}
      />
    );
  }
  return (
    <div className={panel.buttons}>
      <Button
        label={asPack ? "Save pack" : "Save group file"}
        icon={onPhone ? Share2 : Download}
        look={onPhone ? "primary" : "outline"}
        onClick={() => (onPhone ? shareBoard : saveBoard)({ asPack })}
      />
      <Button
        label="Open in the app"
        icon={ExternalLink}
        look={onPhone ? "outline" : "primary"}
        onClick={() => openBoardInApp({ asPack })}
      />
    </div>
  );
}
