/**
 * ImportAsNew.js
 * The Import screen for a group that is not on this device, or a pack.
 * Props:
 *  - contents, isLink
 *  - onDone(groupId)
 */

import Server from "lucide-react-native/icons/server";
import { useState } from "react";

import { isPack } from "../../../core/file/groupFile";
import { relayHost } from "../../../core/wire/relayAddress";
import ActionButton from "../../components/ActionButton";
import NicknamePrompt from "../../components/NicknamePrompt";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import Section from "../../components/Section";
import SwapSwitch from "../../components/SwapSwitch";
import { useAppStore } from "../../store/appStore";
import { defaultRelay } from "../../store/groupActions";
import { joinAsNewGroup } from "../../store/importActions";
import ImportIntoGroup from "./ImportIntoGroup";
import ImportSummary from "./ImportSummary";
import SoundList from "./SoundList";

export default function ImportAsNew({ contents, isLink, onDone }) {
  const { board } = contents;
  const hasGroups = useAppStore(({ groups }) => Object.keys(groups).length > 0);
  const [merging, setMerging] = useState(false);
  const [swapDirectly, setSwapDirectly] = useState(true);
  if (merging) {
    return (
      <ImportIntoGroup
        contents={contents}
        onDone={onDone}
        onCancel={() => setMerging(false)}
      />
    );
  }
  return (
    <Page
      footer={
        <>
          <ActionButton
            label="Join as new group"
            onPress={() =>
              joinAsNewGroup(contents, { isLink, swapDirectly }).then(onDone)
            }
          />
          {hasGroups && board.sounds.length > 0 && (
            <ActionButton
              kind="secondary"
              label="Merge into existing group"
              onPress={() => setMerging(true)}
            />
          )}
        </>
      }
    >
      <ImportSummary board={board} isLink={isLink} />
      {board.relay && board.relay !== defaultRelay() && (
        <Notice
          tone="warning"
          icon={Server}
          title={`This group uses the relay at ${relayHost(board.relay)}`}
          detail="Joining connects this device to it. It sees your network address, but not what is sent."
        />
      )}
      {!isPack(board) && (
        <Section>
          <SwapSwitch value={swapDirectly} onChange={setSwapDirectly} />
        </Section>
      )}
      {isLink && !swapDirectly && (
        <Notice
          title="A link carries no sounds"
          detail="After you join, a member sends you the group file."
        />
      )}
      <SoundList title="Sounds" sounds={board.sounds} />
      <NicknamePrompt />
    </Page>
  );
}
