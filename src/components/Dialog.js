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
  View,
} from "react-native";
import Modal from "react-native-modal";

import colors from "../constants/colors";
import layout from "../constants/layout";
import AppText from "./AppText";

export default function Dialog({ title, children, onClose }) {
  return (
    <Modal
      isVisible
      aria-label={title}

      animationIn="fadeIn"
      animationInTiming={150}
      backdropOpacity={0.5}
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

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: "center", pointerEvents: "box-none" },
  card: {
    width: "100%",
    maxWidth: 420,
    maxHeight: "100%",
    alignSelf: "center",
    borderRadius: layout.radiusLarge,
    backgroundColor: colors.white,
  },
  content: { gap: layout.margin, padding: 20 },
});
