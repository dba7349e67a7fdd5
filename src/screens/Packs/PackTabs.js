/**
 * PackTabs.js
 * Chooses the pack that is shown.
 * Props:
 *  - packs
 *  - value, onChange: its index
 */

import { StyleSheet, View } from "react-native";

import AppText from "../../components/AppText";
import RadioGrid from "../../components/RadioGrid";
import layout from "../../constants/layout";
import { themedStyles } from "../../utils/theme";

const PADDING = 4;

export default function PackTabs({ packs, value, onChange }) {
  const styles = useStyles();
  const renderPack = (index, chosen) => (
    <View style={[styles.face, chosen && styles.chosen]}>
      <AppText allowFontScaling={false} style={styles.emoji}>
        {packs[index].emoji}
      </AppText>
      <AppText variant="strong" style={styles.name}>
        {packs[index].name}
      </AppText>
    </View>
  );
  return (
    <RadioGrid
      label="Pack"
      options={packs.map(({ name }, index) => ({ name, value: index }))}
      value={value}
      onChange={onChange}
      renderCell={renderPack}
      cellStyle={styles.cell}
      style={styles.grid}
    />
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    grid: { margin: -PADDING },
    // Two to a line, or one where large text needs the room.
    cell: { flexGrow: 1, minWidth: "50%", maxWidth: "100%", padding: PADDING },
    face: {
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      minHeight: 48,
      paddingHorizontal: 6,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: layout.radius,
      backgroundColor: colors.surface,
    },
    chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
    emoji: { fontSize: 18 },
    name: { flexShrink: 1 },
  }),
);
