/**
 * BoardDock.js
 * The bar under the Board: its status, Stop, and Add sound.
 * Props:
 *  - group, instruction: for BoardStatus
 *  - hint: a few words beside the status
 *  - onAdd
 */

import Plus from "lucide-react-native/icons/plus";
import VolumeX from "lucide-react-native/icons/volume-x";
import { StyleSheet, View } from "react-native";
import SafeEdges from "../../components/SafeEdges";

import AppText from "../../components/AppText";
import IconButton from "../../components/IconButton";
import layout from "../../constants/layout";
import { stopAudio } from "../../device/audio/player";
import { useAppStore } from "../../store/appStore";
import { themedStyles } from "../../utils/theme";
import BoardStatus from "./BoardStatus";

export default function BoardDock({ group, instruction, hint, onAdd }) {
  const styles = useStyles();
  const playing = useAppStore((state) => state.playing !== null);
  return (
    <SafeEdges edges={["bottom", "left", "right"]} style={styles.dock}>
      <View style={styles.bar}>
        <BoardStatus group={group} instruction={instruction} />
        {playing && (
          <IconButton
            label="Stop playing"
            icon={VolumeX}
            onPress={stopAudio}
            style={[styles.round, styles.stop]}
          />
        )}
        {hint && (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        )}
        <IconButton
          label="Add sound"
          icon={Plus}
          tone="onAccent"
          onPress={onAdd}
          style={[styles.round, styles.add]}
        />
      </View>
    </SafeEdges>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    dock: {
      borderTopWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
    bar: {
      width: "100%",
      maxWidth: layout.tableWidth,
      minHeight: 72,
      alignSelf: "center",
      flexDirection: "row",
      alignItems: "center",
      gap: layout.gap,
      paddingHorizontal: layout.margin,
      paddingVertical: 6,
    },
    round: { width: 52, height: 52, borderRadius: 26 },
    stop: {
      borderWidth: 1,
      borderColor: colors.accent,
      backgroundColor: colors.background,
    },
    add: { backgroundColor: colors.accent },
  }),
);
