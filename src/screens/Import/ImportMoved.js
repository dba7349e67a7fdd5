/**
 * ImportMoved.js
 * The Import screen for a link or file that takes one of our groups to another channel.
 * Props:
 *  - movedGroupId, contents, isLink
 *  - onDone(groupId)
 */

import { useState } from "react";

import { relayHost } from "../../../core/wire/relayAddress";
import ActionButton from "../../components/ActionButton";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import { getGroup } from "../../storage/repository";
import { followImport } from "../../store/moveActions";
import ImportSummary from "./ImportSummary";

export default function ImportMoved({
  movedGroupId: groupId,
  contents,
  isLink,
  onDone,
}) {
  const [group] = useState(() => getGroup(groupId));
  const { relay } = contents.board;
  const where = relay && relay !== group.relay ? ` to ${relayHost(relay)}` : "";
  const kind = isLink ? "link" : "file";
  return (
    <Page
      footer={
        <>
          <ActionButton
            label="Follow"
            onPress={() =>
              followImport(groupId, contents, { isLink }).then(onDone)
            }
          />
          <ActionButton
            kind="secondary"
            label="Stay where I am"
            onPress={() => onDone(groupId)}
          />
        </>
      }
    >
      <ImportSummary board={contents.board} isLink={isLink} />
      <Notice
        tone="warning"
        title={`This ${kind} says that "${group.name}" has moved${where}`}
        detail="Follow only if you trust who sent it. Your board, mutes and names stay, and you stop hearing anyone who has not moved."
      />
    </Page>
  );
}
