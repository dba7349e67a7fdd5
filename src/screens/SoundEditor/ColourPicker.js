/**
 * ColourPicker.js
 * Chooses one of the twelve swatches.
 * Props:
 *  - value, onChange: a hex colour
 */

import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { labelColourOn, SWATCHES } from "../../../core/board/colours";
import AppText from "../../components/AppText";
import RadioGrid from "../../components/RadioGrid";
import layout from "../../constants/layout";

const OPTIONS = SWATCHES.map(({ name, hex }) => ({ name, value: hex }));

const renderSwatch = (hex, chosen) => (
  <View style={[styles.swatch, { backgroundColor: hex }]}>
    {chosen && <Check aria-hidden size={24} color={labelColourOn(hex)} />}
  </View>
);

export default function ColourPicker({ value, onChange }) {
  return (
    <View style={styles.picker}>
      <AppText variant="strong">Colour</AppText>
      <RadioGrid
        label="Colour"
        options={OPTIONS}
        value={value}
        onChange={onChange}
        renderCell={renderSwatch}
        cellStyle={styles.cell}
        style={styles.grid}
      />
    </View>
  );
}

const PADDING = 3;

const styles = StyleSheet.create({
  picker: { gap: 8 },
  grid: { margin: -PADDING },
  cell: { width: "16.66%", height: 48, padding: PADDING },
  swatch: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: layout.radius,
  },
});
