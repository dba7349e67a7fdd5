/**
 * Dialog.js
 * A card over the screen. It is open for as long as it is mounted.
 * Props:
 *  - title, children, onClose
 */

import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import Modal from "react-native-modal";

import layout from "../constants/layout";
import { themedStyles, useColors } from "../utils/theme";
import AppText from "./AppText";

export default function Dialog({ title, children, onClose }) {
  const colors = useColors();
  const styles = useStyles();
  // The modal measures the window once, and its backdrop would keep that size.
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      deviceWidth={width}
      deviceHeight={height}
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={150}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      backdropTransitionInTiming={150}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.middle}>
        <View style={styles.card}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" aria-level={2} variant="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    middle: { flex: 1, justifyContent: "center", pointerEvents: "box-none" },
    card: {
      width: "100%",
      maxWidth: 420,
      maxHeight: "100%",
      alignSelf: "center",
      borderWidth: 1,
      borderColor: colors.line,
      borderRadius: layout.radiusLarge,
      backgroundColor: colors.background,
    },
    content: { gap: layout.margin, padding: 20 },
  }),
);
