/**
 * Invitation.js
 * Who invites the user to what.
 * Props:
 *  - board: a link's or a file's
 *  - from: the inviter's nickname, if known
 */

import { StyleSheet, View } from "react-native";

import { counted } from "../../../core/text";
import AppText from "../../components/AppText";
import { themedStyles } from "../../utils/theme";

export default function Invitation({ board, from }) {
  const styles = useStyles();
  const { emoji, name, sounds } = board;
  return (
    <View style={styles.invitation}>
      <View aria-hidden style={styles.badge}>
        <AppText allowFontScaling={false} style={styles.emoji}>
          {emoji}
        </AppText>
      </View>
      <AppText tone="secondary" centred style={styles.line}>
        {from ? `${from} invites you to` : "You're invited to"}
      </AppText>
      <AppText
        role="heading"
        aria-level={2}
        variant="display"
        centred
        style={styles.line}
      >
        {name}
      </AppText>
      <AppText variant="caption" tone="muted" centred style={styles.line}>
        {sounds.length > 0 && `${counted(sounds.length, "sound")}. `}
        Hold a button, and everyone else hears it.
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    invitation: { alignItems: "center", gap: 2 },
    badge: {
      width: 84,
      height: 84,
      alignItems: "center",
      justifyContent: "center",
      marginVertical: 8,
      borderRadius: 24,
      backgroundColor: colors.accentTint,
      transform: [{ rotate: "-6deg" }],
    },
    emoji: { fontSize: 48 },
    line: { alignSelf: "stretch" },
  }),
);
