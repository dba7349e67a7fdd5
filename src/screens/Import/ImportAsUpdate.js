/**
 * ImportAsUpdate.js
 * The Import screen for a topic that is on this device already.
 * Props:
 *  - group: the one on that topic
 *  - contents, isLink
 *  - onDone(groupId)
 */

import { useState } from "react";

import ActionButton from "../../components/ActionButton";
import ConfirmDialog from "../../components/ConfirmDialog";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import { importAsCopy, mergeSameTopic } from "../../store/importActions";
import ImportSummary from "./ImportSummary";
import MergePreview from "./MergePreview";

export default function ImportAsUpdate({ group, contents, isLink, onDone }) {
  const [confirming, setConfirming] = useState(false);
  const conflict = group.keyB64 !== contents.board.keyB64;
  const mergeable = !conflict && !isLink;
  return (
    <Page
      footer={
        <>
          {mergeable ? (
            <ActionButton
              label="Merge into existing group"
              onPress={() => mergeSameTopic(group.id, contents).then(onDone)}
            />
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
      {mergeable && <MergePreview group={group} board={contents.board} />}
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
