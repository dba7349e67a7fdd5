/**
 * DeletedRow.js
 * One entry of Recently deleted. A tap plays it.
 * Props:
 *  - group, entry
 *  - restorable: false once it has left the list
 */

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { buttonOf } from "../../../core/board/recentlyDeleted";
import { locateSound } from "../../../core/group/group";
import ActionButton from "../../components/ActionButton";
import AppText from "../../components/AppText";
import EmojiBadge from "../../components/EmojiBadge";
import Row from "../../components/Row";
import layout from "../../constants/layout";
import { playSound } from "../../store/playback";
import { restoreSound } from "../../store/soundActions";
import { formatMoment } from "../../utils/formatMoment";

export default function DeletedRow({ group, entry, restorable }) {
  const { sound, at } = entry;
  // As on opening: restoring a deleted sound does not make it an earlier take.
  const [button] = useState(() => buttonOf(group, entry));
  const { label, emoji, colour } = button ?? sound;
  const detail = [
    button ? "Earlier take" : "Deleted",
    `${(sound.durationMs / 1000).toFixed(1)} s`,
    formatMoment(at),
  ].join(" · ");
  const isBack = group.sounds.some(({ audio }) => audio === sound.audio);
  return (
    <View role="group" aria-label={label} style={styles.line}>
      <View style={styles.sound}>
        <Row
          leading={<EmojiBadge emoji={emoji} colour={colour} />}
          label={label}
          detail={detail}
          name={`Play ${label}, ${detail}`}
          trailing={null}
          disabled={!restorable && !isBack}
          onPress={() => playSound(locateSound(group.id, sound))}
        />
      </View>
      {restorable ? (
        <ActionButton
          kind="plain"
          label="Restore"
          onPress={() => restoreSound(group.id, entry)}
        />
      ) : (
        <AppText role="status" tone="muted" style={styles.outcome}>
          {isBack ? "Restored" : "Gone"}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  sound: { flex: 1 },
  outcome: { paddingHorizontal: layout.gap },
});
