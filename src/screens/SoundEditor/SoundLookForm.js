/**
 * SoundLookForm.js
 * The look of a sound's button, beside the button as it will be.
 * Props:
 *  - label, emoji, colour
 *  - onChange(update): a state setter for those that the user has chosen
 *  - labelError, labelRef
 */

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_LABEL_LENGTH } from "../../../core/limits";
import { labelProblem, tidyText } from "../../../core/text";
import EmojiPicker from "../../components/EmojiPicker";
import SoundTile from "../../components/SoundTile";
import TextField from "../../components/TextField";
import layout from "../../constants/layout";
import ColourPicker from "./ColourPicker";

function SoundLookForm({ onChange, labelError, labelRef, ...look }) {
  const set = (field) => (value) =>
    onChange((old) => ({ ...old, [field]: value }));
  const label = labelProblem(look.label) ? "…" : tidyText(look.label);

  return (
    <>
      <View style={styles.row}>
        <View testID="tile" aria-hidden style={styles.tile}>
          <SoundTile {...look} label={label} />
        </View>
        <View style={styles.field}>
          <TextField
            ref={labelRef}
            label="Label"
            value={look.label}
            onChangeText={set("label")}
            limit={MAX_LABEL_LENGTH}
            error={labelError}
            hint="Shown on the button, and in the notification."
            returnKeyType="done"
          />
        </View>
      </View>
      <ColourPicker value={look.colour} onChange={set("colour")} />
      <EmojiPicker value={look.emoji} onChange={set("emoji")} />
    </>
  );
}

// Dragging a trim handle redraws the screen many times a second.
export default memo(SoundLookForm);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: layout.margin },
  tile: { width: 116 },
  field: { flex: 1 },
});
