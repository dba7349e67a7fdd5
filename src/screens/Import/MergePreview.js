/**
 * MergePreview.js
 * What merging a file would add, change and remove.
 * Props:
 *  - preview: from core's previewMerge
 */

import { waitingSounds } from "../../../core/board/board";
import { groupTitle } from "../../../core/group/group";
import { MAX_SOUNDS, MAX_STORED_SOUNDS } from "../../../core/limits";
import { counted } from "../../../core/text";
import Notice from "../../components/Notice";
import SoundList from "./SoundList";

const named = (sounds) => sounds.map(({ label }) => label).join(", ");

function summarise({ after, renamed, reordered, ...sounds }) {
  const news = [
    renamed && `It will be called ${groupTitle(after)}.`,
    reordered && "Its sounds will change order.",
  ].filter(Boolean);
  if (news.length > 0) return news.join(" ");
  if (sounds.added.length + sounds.changed.length + sounds.removed.length > 0) {
    return "Merging brings it up to date.";
  }
  return sounds.deletedSince.length > 0
    ? "This file has sounds that were deleted since."
    : "Its sounds stay as they are. Merging picks up any new nicknames.";
}

export default function MergePreview({ preview }) {
  const { after, added, changed, rerecorded, removed, overflowing } = preview;
  const offBoard = waitingSounds(after);
  return (
    <>
      <Notice title="You already have this group" detail={summarise(preview)} />
      <SoundList
        title={`Adds ${counted(added.length, "sound")}`}
        sounds={added}
      />
      <SoundList
        title={`Changes ${counted(changed.length, "sound")}`}
        sounds={changed}
      />
      <SoundList
        title={`Removes ${counted(removed.length, "sound")}`}
        sounds={removed}
      />
      {rerecorded.length > 0 && (
        <Notice
          title={`Replaces the audio of ${counted(rerecorded.length, "sound")}`}
          detail={`${named(rerecorded)}. What you have now is kept in Recently deleted.`}
        />
      )}
      {overflowing.length > 0 && (
        <Notice
          tone="warning"
          title={`A group keeps at most ${MAX_STORED_SOUNDS} sounds`}
          detail={`Left out: ${named(overflowing)}. To keep them, delete some first.`}
        />
      )}
      {offBoard.length > 0 && (
        <Notice
          tone="warning"
          title={`A board shows ${MAX_SOUNDS} sounds`}
          detail={`Kept off the board until there is room: ${named(offBoard)}.`}
        />
      )}
    </>
  );
}
