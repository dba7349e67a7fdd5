/**
 * ImportAsUpdate.js
 * The Import screen for a topic that is on this device already.
 * Props:
 *  - group: the one on that topic
 *  - contents, isLink
 *  - onDone(groupId)
 */

import { useMemo, useState } from "react";

import { previewMerge } from "../../../core/board/merge";
import ActionButton from "../../components/ActionButton";
import ConfirmDialog from "../../components/ConfirmDialog";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import { importAsCopy, mergeSameTopic } from "../../store/importActions";
import DeletedSince from "./DeletedSince";
import ImportSummary from "./ImportSummary";
import MergePreview from "./MergePreview";

export default function ImportAsUpdate({ group, contents, isLink, onDone }) {
  const [confirming, setConfirming] = useState(false);
  const conflict = group.keyB64 !== contents.board.keyB64;
  const mergeable = !conflict && !isLink;
  const preview = useMemo(
    () => mergeable && previewMerge(group, contents.board),
    [mergeable, group, contents],
  );
  const [wantedBack, setWantedBack] = useState([]);

  function merge() {
    const sounds = preview.deletedSince.filter(({ id }) =>
      wantedBack.includes(id),
    );
    return mergeSameTopic(group.id, contents, sounds).then(onDone);
  }

  return (
    <Page
      footer={
        <>
          {mergeable ? (
            <ActionButton label="Merge into existing group" onPress={merge} />
          ) : (
            <ActionButton
              label="Open my group"
              onPress={() => onDone(group.id)}
            />
          )}
          {!isLink && (
            <ActionButton
              kind="secondary"
              label="Join as new group"
              onPress={() => setConfirming(true)}
            />
          )}
        </>
      }
    >
      <ImportSummary board={contents.board} isLink={isLink} />
      {conflict && (
        <Notice
          tone="problem"
          title="Conflict: the same group with a different key"
          detail={`This cannot be merged, and "${group.name}" stays as it is. Ask a member for a fresh file.`}
        />
      )}
      {!conflict && isLink && <Notice title="You are already in this group" />}
      {mergeable && (
        <>
          <MergePreview preview={preview} />
          <DeletedSince
            sounds={preview.deletedSince}
            audio={contents.audio}
            chosen={wantedBack}
            onChange={setWantedBack}
          />
        </>
      )}
      <ConfirmDialog
        visible={confirming}
        title="Make a private copy?"
        message={`You are already in "${group.name}". The copy has this file's sounds, and no members until you share it.`}
        confirmLabel="Make a private copy"
        onConfirm={() => importAsCopy(contents).then(onDone)}
        onCancel={() => setConfirming(false)}
      />
    </Page>
  );
}
