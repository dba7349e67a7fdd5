/**
 * MissedSounds.js
 * The newest sounds that came while the user was away, ready to play.
 * Props:
 *  - group, onSeeAll
 */

import History from "lucide-react-native/icons/history";
import { StyleSheet, View } from "react-native";

import { isRemoved } from "../../../core/board/board";
import { counted } from "../../../core/text";
import ActionButton from "../../components/ActionButton";
import ActivityRow from "../../components/ActivityRow";
import Notice from "../../components/Notice";
import { clearMissed } from "../../store/groupActions";

const SHOWN = 2;

export default function MissedSounds({ group, onSeeAll }) {
  const missed = group.activity.filter(
    (entry) => entry.missed && !isRemoved(group, entry.soundId),
  );
  if (missed.length === 0) return null;
  return (
    <Notice
      icon={History}
      title={`You missed ${counted(missed.length, "sound")}`}
      action={{ label: "Dismiss", onPress: () => clearMissed(group.id) }}
    >
      <View style={styles.rows}>
        {missed.slice(0, SHOWN).map((entry) => (
          <ActivityRow key={entry.id} group={group} entry={entry} />
        ))}
        {missed.length > SHOWN && (
          <ActionButton kind="plain" label="See all" onPress={onSeeAll} />
        )}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  // Rows bring their own padding.
  rows: { marginLeft: -12 },
});
