/**
 * WhoComes.js
 * Confirms a move to a new channel, and lets the user choose who comes along.
 * Props:
 *  - group, title, message, confirmLabel
 *  - outTag: the device to shut out, if any
 *  - relay: the one to move to, if any
 */

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  activeMembers,
  hiddenMembers,
  listNames,
  memberName,
} from "../../../core/group/members";
import { canBeSentKey } from "../../../core/group/moves";
import ActionButton from "../../components/ActionButton";
import AppText from "../../components/AppText";
import Page from "../../components/Page";
import Section from "../../components/Section";
import SwitchRow from "../../components/SwitchRow";
import layout from "../../constants/layout";
import { moveToNewChannel } from "../../store/moveActions";
import { showBoard } from "../../utils/navigation";

const tagsOf = (members) => members.map(({ deviceTag }) => deviceTag);

export default function WhoComes({
  group,
  outTag,
  relay,
  title,
  message,
  confirmLabel,
}) {
  const others = (members) => members.filter((one) => one.deviceTag !== outTag);
  const choices = others(activeMembers(group));
  const removed = tagsOf(others(hiddenMembers(group)));
  // A device that joins while this is open comes along only if it is switched on.
  const [keepTags, setKeepTags] = useState(() => tagsOf(choices));

  function keep(tag, kept) {
    const rest = keepTags.filter((one) => one !== tag);
    setKeepTags(kept ? [...rest, tag] : rest);
  }

  async function move() {
    await moveToNewChannel(group, { relay, keepTags });
    showBoard(group.id);
  }

  return (
    <Page
      footer={
        <ActionButton
          kind={outTag ? "danger" : "primary"}
          label={confirmLabel}
          onPress={move}
        />
      }
    >
      <View style={styles.words}>
        <AppText role="heading" aria-level={2} variant="title">
          {title}
        </AppText>
        <AppText tone="secondary">{message}</AppText>
      </View>
      {choices.length + removed.length > 0 && (
        <Section
          title="Who comes along"
          note={
            removed.length > 0
              ? `Removed devices stay behind: ${listNames(group, removed)}.`
              : null
          }
        >
          {choices.map(({ deviceTag, publicKey }) => (
            <SwitchRow
              key={deviceTag}
              label={memberName(group, deviceTag)}
              name={`Keep ${memberName(group, deviceTag)}`}
              detail={
                canBeSentKey(group, { deviceTag, publicKey }, keepTags)
                  ? null
                  : "You will have to send a new link"
              }
              value={keepTags.includes(deviceTag)}
              onChange={(kept) => keep(deviceTag, kept)}
            />
          ))}
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ words: { gap: layout.gap } });
