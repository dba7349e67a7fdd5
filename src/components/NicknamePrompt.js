/**
 * NicknamePrompt.js
 * Asks for a nickname until one is given or skipped, and blocks nothing meanwhile.
 */

import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import layout from "../constants/layout";
import { useAppStore } from "../store/appStore";
import { themedStyles } from "../utils/theme";
import NicknameForm from "./NicknameForm";

export default function NicknamePrompt() {
  const styles = useStyles();
  const asked = useAppStore(({ device }) => device.nicknameAsked);
  const focused = useIsFocused();
  if (asked || !focused) return null;
  return (
    <View style={styles.card}>
      <NicknameForm label="Your nickname (optional)" skippable />
    </View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    card: {
      padding: layout.margin,
      borderRadius: layout.radiusLarge,
      backgroundColor: colors.accentTint,
    },
  }),
);
