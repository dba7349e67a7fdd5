/**
 * MemberDialog.js
 * Names, mutes or removes one device, on this device only, or offers to shut it out.
 * Props:
 *  - group, member, onClose, onShutOut
 */

import { useState } from "react";

import { memberName } from "../../../core/group/members";
import { MAX_NICKNAME_LENGTH } from "../../../core/limits";
import { optionalNickname } from "../../../core/text";
import ActionButton from "../../components/ActionButton";
import Dialog from "../../components/Dialog";
import Row from "../../components/Row";
import Section from "../../components/Section";
import SwitchRow from "../../components/SwitchRow";
import TextField from "../../components/TextField";
import { patchMember } from "../../store/groupActions";
import { showError } from "../../utils/toasts";

export default function MemberDialog({ group, member, onClose, onShutOut }) {
  const [text, setText] = useState(member.localName ?? "");
  const { nickname: localName, problem } = optionalNickname(text);
  const patch = (changes) => patchMember(group.id, member.deviceTag, changes);
  const finish = (changes) => patch(changes).then(onClose, showError);
  const done = () => (problem ? onClose() : finish({ localName }));
  return (
    <Dialog title={memberName(group, member.deviceTag)} onClose={done}>
      <TextField
        label="Your name for this device"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => problem || done()}
        limit={MAX_NICKNAME_LENGTH}
        error={problem}
        returnKeyType="done"
      />
      <Section note="Removing only hides a device here, and it still hears your sounds. Shutting it out ends that, for everyone who follows you.">
        <SwitchRow
          label="Mute this device"
          value={member.muted}
          onChange={(muted) => patch({ muted })}
        />
        <Row
          label={member.hidden ? "Show device again" : "Remove device"}
          trailing={null}
          onPress={() => finish({ hidden: !member.hidden })}
        />
        <Row danger label="Shut out" onPress={onShutOut} />
      </Section>
      <ActionButton label="Done" disabled={Boolean(problem)} onPress={done} />
    </Dialog>
  );
}
