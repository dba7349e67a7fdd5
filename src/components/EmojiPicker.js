/**
 * EmojiPicker.js
 * Chooses one emoji: from a short list, a long one, or the keyboard.
 * Props:
 *  - value, onChange
 */

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { emojiProblem, isEmoji, lastCharacter } from "../../core/text";
import categories from "../constants/emoji";
import layout from "../constants/layout";
import { themedStyles } from "../utils/theme";
import ActionButton from "./ActionButton";
import AppText from "./AppText";
import RadioGrid from "./RadioGrid";
import TextField from "./TextField";

const [favourites, ...others] = categories;

export default function EmojiPicker({ value, onChange }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const shortList = favourites.emoji.includes(value)
    ? favourites.emoji
    : [...favourites.emoji.slice(0, -1), value];

  function type(text) {
    const typed = lastCharacter(text.replace(value, "").trim());
    if (isEmoji(typed) && !emojiProblem(typed)) onChange(typed);
  }

  const renderEmoji = (emoji, chosen) => (
    <View style={[styles.face, chosen && styles.chosen]}>
      <AppText allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </AppText>
    </View>
  );

  const grid = (title, emoji) => (
    <RadioGrid
      label={title}
      options={emoji.map((one) => ({ name: one, value: one }))}
      value={value}
      onChange={onChange}
      renderCell={renderEmoji}
      cellStyle={styles.cell}
    />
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

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    top: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
    },

    cell: { width: "14.28%", height: 48 },
    face: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      borderWidth: 2,
      borderColor: colors.background,
      borderRadius: layout.radius,
      backgroundColor: colors.surface,
    },
    chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
    emoji: { fontSize: 24 },
    more: { gap: layout.margin, marginTop: layout.margin },
    category: { gap: 4 },
  }),
);
