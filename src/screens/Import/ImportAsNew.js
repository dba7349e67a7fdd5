/**
 * ImportAsNew.js
 * The Import screen for a group that is not on this device, or a pack. For a
 * group it is the whole of joining: every choice is here, above one button.
 * Props:
 *  - contents, isLink
 *  - from: the inviter that a link names
 *  - onDone(groupId)
 */

import Server from "lucide-react-native/icons/server";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useState } from "react";

import { isPack } from "../../../core/file/groupFile";
import { animalName } from "../../../core/group/members";
import { MAX_NICKNAME_LENGTH } from "../../../core/limits";
import { optionalNickname } from "../../../core/text";
import { relayHost } from "../../../core/wire/relayAddress";
import ActionButton from "../../components/ActionButton";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import Section from "../../components/Section";
import SwapSwitch from "../../components/SwapSwitch";
import SwitchRow from "../../components/SwitchRow";
import TextField from "../../components/TextField";
import { allowAudio } from "../../device/audio/player";
import { playsInPage } from "../../device/notifications/notifications";
import { getDevice } from "../../storage/repository";
import { useAppStore } from "../../store/appStore";
import { defaultRelay } from "../../store/groupActions";
import { joinAsNewGroup } from "../../store/importActions";
import { setNickname } from "../../store/sharing";
import ImportIntoGroup from "./ImportIntoGroup";
import ImportSummary from "./ImportSummary";
import Invitation from "./Invitation";
import PhoneAppSection from "./PhoneAppSection";
import SoundList from "./SoundList";

export default function ImportAsNew({ contents, isLink, from, onDone }) {
  const { board } = contents;
  const isGroup = !isPack(board);
  const hasGroups = useAppStore(({ groups }) => Object.keys(groups).length > 0);
  const [merging, setMerging] = useState(false);
  const [asksName] = useState(() => isGroup && !getDevice().nickname);
  const [name, setName] = useState("");
  const [swapDirectly, setSwapDirectly] = useState(true);
  // A browser cannot see Do Not Disturb, so only the user may turn this on.
  const [playHere, setPlayHere] = useState(false);
  const { nickname, problem } = optionalNickname(name);

  async function join() {
    if (playHere) allowAudio();
    // First, so that the first swap carries it.
    if (asksName) await setNickname(nickname);
    onDone(await joinAsNewGroup(contents, { isLink, swapDirectly, playHere }));
  }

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
            disabled={Boolean(problem)}
            onPress={join}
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
      <ImportSummary board={board} isLink={isLink}>
        {/* A file lists its writer first. */}
        {isGroup ? (
          <Invitation board={board} from={from ?? board.members[0]?.nickname} />
        ) : null}
      </ImportSummary>
      {board.relay && board.relay !== defaultRelay() && (
        <Notice
          tone="warning"
          icon={Server}
          title={`This group uses the server at ${relayHost(board.relay)}`}
          detail="Joining connects this device to it. It sees your network address, but not what is sent."
        />
      )}
      {asksName && (
        <TextField
          label="Your nickname (optional)"
          value={name}
          onChangeText={setName}
          limit={MAX_NICKNAME_LENGTH}
          error={problem}
          hint={`Without one, friends see ${animalName(getDevice().deviceTag)}.`}
          autoComplete="nickname"
          returnKeyType="done"
        />
      )}
      {isGroup && (
        <Section
          note={
            isLink &&
            !swapDirectly &&
            "A link carries no sounds, so a member will have to send you the group file."
          }
        >
          {playsInPage && (
            <SwitchRow
              icon={Volume2}
              label="Play sounds here"
              detail="Turn on to hear friends out loud while this page is open, even in Do Not Disturb."
              value={playHere}
              onChange={setPlayHere}
            />
          )}
          <SwapSwitch value={swapDirectly} onChange={setSwapDirectly} />
        </Section>
      )}
      {isLink && <PhoneAppSection invitation={{ ...board, from }} />}
      <SoundList title="Sounds" sounds={board.sounds} />
    </Page>
  );
}
