/**
 * missedNotice.js
 * The sounds that came while the user was away. Opened, it has the newest ready to play.
 */

import History from "lucide-react-native/icons/history";
import { StyleSheet, View } from "react-native";

import { isRemoved } from "../../../../core/board/board";
import { counted } from "../../../../core/text";
import ActionButton from "../../../components/ActionButton";
import ActivityRow from "../../../components/ActivityRow";
import { clearMissed } from "../../../store/groupActions";

const SHOWN = 4;

export default function missedNotice(group, open) {
  const missed = group.activity.filter(
    (entry) => entry.missed && !isRemoved(group, entry.soundId),
  );
  if (missed.length === 0) return null;
  return {
    icon: History,
    title: `You missed ${counted(missed.length, "sound")}`,
    action: { label: "Dismiss", onPress: () => clearMissed(group.id) },
    children: (
      <View style={styles.rows}>
        {missed.slice(0, SHOWN).map((entry) => (
          <ActivityRow key={entry.id} group={group} entry={entry} />
        ))}
        {missed.length > SHOWN && (
          <ActionButton
            kind="plain"
            label="See all"
            onPress={() => open("Activity")}
          />
        )}
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  // Rows bring their own padding.
  rows: { marginLeft: -12 },
});
