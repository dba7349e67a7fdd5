/**
 * ImportIntoGroup.js
 * Chooses which of a file's sounds to copy, and into which other group.
 * Props:
 *  - contents
 *  - onDone(groupId), onCancel
 */

import { useState } from "react";

import { roomLeft } from "../../../core/board/board";
import { missingFrom } from "../../../core/board/copies";
import { isPack } from "../../../core/file/groupFile";
import { groupName } from "../../../core/group/group";
import { counted } from "../../../core/text";
import ActionButton from "../../components/ActionButton";
import AddCopiesButton from "../../components/AddCopiesButton";
import ChoiceRow from "../../components/ChoiceRow";
import EmojiBadge from "../../components/EmojiBadge";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import Section from "../../components/Section";
import SoundChecklist from "../../components/SoundChecklist";
import { useSortedGroups } from "../../store/appStore";
import { copySounds } from "../../store/importActions";

export default function ImportIntoGroup({ contents, onDone, onCancel }) {
  const groups = useSortedGroups();
  const [targetId, setTargetId] = useState(null);
  const [ticks, setTicks] = useState(null);
  const target = groups.find(({ id }) => id === targetId) ?? groups[0];
  if (!target) return null;

  const missing = missingFrom(target, contents.board.sounds);
  const ticked = ticks ?? missing.map(({ id }) => id);
  const chosen = contents.board.sounds.filter(({ id }) => ticked.includes(id));

  return (
    <Page
      footer={
        <>
          <AddCopiesButton
            group={target}
            count={chosen.length}
            onPress={() => copySounds(target.id, contents, chosen).then(onDone)}
          />
          <ActionButton kind="plain" label="Cancel" onPress={onCancel} />
        </>
      }
    >
      {!isPack(contents.board) && (
        <Notice
          tone="warning"
          title="This only copies sounds"
          detail={`You will not be in "${contents.board.name}". To join it, cancel and choose Join as new group.`}
        />
      )}
      <Section title="Into which group?">
        {groups.map((group) => (
          <ChoiceRow
            key={group.id}
            leading={<EmojiBadge emoji={group.emoji} />}
            label={groupName(group)}
            detail={`Room for ${counted(roomLeft(group), "sound")}`}
            chosen={group === target}
            onPress={() => setTargetId(group.id)}
          />
        ))}
      </Section>
      <SoundChecklist
        title="Which sounds?"
        sounds={contents.board.sounds}
        audio={contents.audio}
        chosen={ticked}
        onChange={setTicks}
        isPresent={(sound) => !missing.includes(sound)}
      />
    </Page>
  );
}
