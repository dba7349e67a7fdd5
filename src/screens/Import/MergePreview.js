/**
 * MergePreview.js
 * What merging a file would add, change and remove.
 * Props:
 *  - group: as it is now
 *  - board: from the file
 */

import { useMemo } from "react";

import { waitingSounds } from "../../../core/board/board";
import { describeChanges, mergeBoards } from "../../../core/board/merge";
import { groupTitle } from "../../../core/group/group";
import { MAX_SOUNDS } from "../../../core/limits";
import { counted } from "../../../core/text";
import Notice from "../../components/Notice";
import SoundList from "./SoundList";

export default function MergePreview({ group, board }) {
  const merged = useMemo(() => mergeBoards(group, board), [group, board]);
  const { added, changed, rerecorded, removed, renamed, reordered } =
    describeChanges(group, merged);
  const offBoard = waitingSounds(merged);
  const news = [
    renamed && `It will be called ${groupTitle(merged)}.`,
    reordered && "Its sounds will change order.",
    added.length + changed.length + removed.length === 0 &&
      !renamed &&
      !reordered &&
      "Its sounds stay as they are. Merging picks up any new nicknames.",
  ];
  return (
    <>
      <Notice
        title="You already have this group"
        detail={
          news.filter(Boolean).join(" ") || "Merging brings it up to date."
        }
      />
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
          tone="warning"
          title={`Replaces the audio of ${counted(rerecorded.length, "sound")}`}
          detail={`${rerecorded.map(({ label }) => label).join(", ")}. To keep yours too, first make a private copy in Group settings.`}
        />
      )}
      {offBoard.length > 0 && (
        <Notice
          tone="warning"
          title={`A board shows ${MAX_SOUNDS} sounds`}
          detail={`Kept off the board until there is room: ${offBoard.map(({ label }) => label).join(", ")}.`}
        />
      )}
    </>
  );
}
