/**
 * ColourPicker.js
 * Chooses one of the twelve swatches.
 * Props:
 *  - value, onChange: a hex colour
 */

import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { labelColourOn, SWATCHES } from "../../core/colours";
import layout from "../constants/layout";
import AppText from "./AppText";
import Touchable from "./Touchable";

export default function ColourPicker({ value, onChange }) {
  return (
    <View style={styles.picker}>
      <AppText variant="strong">Colour</AppText>
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {SWATCHES.map(({ name, hex }) => (
          <Touchable
            key={hex}
            role="radio"
            aria-label={name}
            aria-checked={hex === value}
            onPress={() => onChange(hex)}
            style={styles.cell}
          >
            <View style={[styles.swatch, { backgroundColor: hex }]}>
              {hex === value && (
                <Check aria-hidden size={24} color={labelColourOn(hex)} />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const PADDING = 3;

const styles = StyleSheet.create({
  picker: { gap: 8 },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -PADDING },
  cell: { width: "16.66%", height: 48, padding: PADDING },
  swatch: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: layout.radius,
  },
});
