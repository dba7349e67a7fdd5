/**
 * EmojiPicker.js
 * Chooses one emoji: from a short list, a long one, or the keyboard.
 * Props:
 *  - value, onChange
 */

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { emojiProblem, isEmoji, lastCharacter } from "../../core/text";
import colors from "../constants/colors";
import categories from "../constants/emoji";
import layout from "../constants/layout";
import ActionButton from "./ActionButton";
import AppText from "./AppText";
import TextField from "./TextField";
import Touchable from "./Touchable";

const [favourites, ...others] = categories;

export default function EmojiPicker({ value, onChange }) {
  const [open, setOpen] = useState(false);
  const shortList = favourites.emoji.includes(value)
    ? favourites.emoji
    : [...favourites.emoji.slice(0, -1), value];

  function type(text) {
    const typed = lastCharacter(text.replace(value, "").trim());
    if (isEmoji(typed) && !emojiProblem(typed)) onChange(typed);
  }

  const grid = (title, emoji) => (
    <View role="radiogroup" aria-label={title} style={styles.grid}>
      {emoji.map((one) => (
        <Touchable
          key={one}
          role="radio"
          aria-label={one}
          aria-checked={one === value}
          onPress={() => onChange(one)}
          style={[styles.cell, one === value && styles.chosen]}
        >
          <AppText allowFontScaling={false} style={styles.emoji}>
            {one}
          </AppText>
        </Touchable>
      ))}
    </View>
  );

  return (
    <View>
      <View style={styles.top}>
        <AppText variant="strong">Emoji</AppText>
        <ActionButton
          kind="plain"
          label={open ? "Fewer" : "More"}
          name={open ? "Fewer emoji" : "More emoji"}
          onPress={() => setOpen(!open)}
        />
      </View>
      {grid("Emoji", shortList)}
      {open && (
        <View style={styles.more}>
          <TextField
            label="Type any emoji"
            value={value}
            onChangeText={type}
            autoCorrect={false}
          />
          {others.map(({ title, emoji }) => (
            <View key={title} style={styles.category}>
              <AppText variant="caption" tone="muted">
                {title}
              </AppText>
              {grid(title, emoji)}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: {
    width: `${Math.floor(1000 / 7) / 10}%`,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: layout.radius,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  emoji: { fontSize: 24 },
  more: { gap: layout.margin, marginTop: layout.margin },
  category: { gap: 4 },
});
