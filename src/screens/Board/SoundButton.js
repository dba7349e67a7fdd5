/**
 * SoundButton.js
 * One of the Board's buttons. For keyboards, a Send button follows the focused one.
 * Props:
 *  - sound
 *  - height, news: for its SoundTile
 *  - shortcut: its key
 *  - arrivalId, sender: light it up with that name, anew for each ID
 *  - offersSend, onOfferSend(soundId): for that Send button
 */

import Send from "lucide-react-native/icons/send";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../components/AppText";
import IconButton from "../../components/IconButton";
import SoundTile from "../../components/SoundTile";
import layout from "../../constants/layout";
import { useAppStore } from "../../store/appStore";
import { holdSound } from "../../store/holding";
import { themedStyles, toneOn } from "../../utils/theme";
import Halo from "./Halo";
import HoldTarget from "./HoldTarget";

function SoundButton({
  sound,
  height,
  shortcut,
  news,
  arrivalId,
  sender,
  offersSend,
  onOfferSend,
}) {
  const styles = useStyles();
  const { id, groupId, filePath, label, emoji, colour, muted } = sound;
  const playing = useAppStore(
    ({ playing }) => playing?.soundId === id && playing.groupId === groupId,
  );
  const damaged = useAppStore(
    ({ unplayable }) => !filePath || filePath in unplayable,
  );

  return (
    <View style={styles.grow}>
      {arrivalId && <Halo key={arrivalId} colour={colour} />}
      <HoldTarget
        sound={sound}
        testID="sound"
        aria-label={[
          label,
          news,
          muted && "muted",
          damaged && "can't be played",
        ]
          .filter(Boolean)
          .join(", ")}
        aria-keyshortcuts={shortcut}
        onKeyboardPress={() => onOfferSend(id)}
        onFocus={({ target }) =>
          onOfferSend(target.matches?.(":focus-visible") ? id : null)
        }
      >
        {(fill) => (
          <SoundTile
            {...{ label, emoji, colour, muted, damaged, playing }}
            {...{ height, news }}
            lit={Boolean(arrivalId)}
          >
            {fill}
          </SoundTile>
        )}
      </HoldTarget>
      {/* Outside the button, whose name must hold all of its text. */}
      {shortcut && !news && (
        <AppText
          aria-hidden
          variant="small"
          tone={muted ? "secondary" : toneOn(colour)}
          style={styles.shortcut}
        >
          {shortcut}
        </AppText>
      )}
      {sender && (
        <View style={styles.sender}>
          <AppText
            variant="small"
            tone="background"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {sender}
          </AppText>
        </View>
      )}
      {offersSend && (
        <IconButton
          label="Send"
          icon={Send}
          onPress={() => holdSound(sound)}
          style={styles.send}
        />
      )}
    </View>
  );
}

export default memo(SoundButton);

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    grow: { flexGrow: 1 },
    shortcut: {
      position: "absolute",
      top: 6,
      right: 10,
      fontSize: 12,
      pointerEvents: "none",
    },
    sender: {
      position: "absolute",
      top: -8,
      maxWidth: "90%",
      alignSelf: "center",
      paddingHorizontal: layout.gap,
      paddingVertical: 1,
      borderRadius: layout.radius,
      backgroundColor: colors.text,
      pointerEvents: "none",
    },
    send: {
      position: "absolute",
      top: 0,
      right: 0,
      borderWidth: 1,
      borderColor: colors.accent,
      borderRadius: layout.radiusLarge,
      backgroundColor: colors.background,
    },
  }),
);
