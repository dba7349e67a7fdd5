/**
 * ImportIntoGroup.js
 * Chooses which of a file's sounds to copy, and into which other group.
 * Props:
 *  - contents
 *  - onDone(groupId), onCancel
 */

import { useState } from "react";

import { BOARD_FULL, roomLeft } from "../../../core/board/board";
import { missingFrom } from "../../../core/board/copies";
import { isPack } from "../../../core/file/groupFile";
import { groupName } from "../../../core/group/group";
import { counted } from "../../../core/text";
import ActionButton from "../../components/ActionButton";
import AppText from "../../components/AppText";
import EmojiBadge from "../../components/EmojiBadge";
import Notice from "../../components/Notice";
import Page from "../../components/Page";
import Section from "../../components/Section";
import { useSortedGroups } from "../../store/appStore";
import { copySounds } from "../../store/importActions";
import ChoiceRow from "./ChoiceRow";

export default function ImportIntoGroup({ contents, onDone, onCancel }) {
  const groups = useSortedGroups();
  const [targetId, setTargetId] = useState(null);
  const [ticks, setTicks] = useState({});
  const target = groups.find(({ id }) => id === targetId) ?? groups[0];
  if (!target) return null;

  const missing = missingFrom(target, contents.board.sounds);
  const isPresent = (sound) => !missing.includes(sound);
  const isChosen = (sound) => ticks[sound.id] ?? !isPresent(sound);
  const chosen = contents.board.sounds.filter(isChosen);
  const excess = chosen.length - roomLeft(target);

  return (
    <Page
      footer={
        <>
          {excess > 0 && (
            <AppText role="alert" tone="dangerText" centred>
              {BOARD_FULL} Untick {counted(excess, "sound")}.
            </AppText>
          )}
          <ActionButton
            label={`Add ${counted(chosen.length, "sound")} to ${groupName(target)}`}
            disabled={chosen.length === 0 || excess > 0}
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
      <Section title="Which sounds?">
        {contents.board.sounds.map((sound) => (
          <ChoiceRow
            key={sound.id}
            role="checkbox"
            leading={<EmojiBadge emoji={sound.emoji} colour={sound.colour} />}
            label={sound.label}
            detail={isPresent(sound) ? "Already on this board" : null}
            chosen={isChosen(sound)}
            onPress={() => setTicks({ ...ticks, [sound.id]: !isChosen(sound) })}
          />
        ))}
      </Section>
    </Page>
  );
}
