/**
 * Page.js
 * A screen's body: it scrolls, stays clear of the keyboard, and is centred when wide.
 * Props:
 *  - children
 *  - footer: stays in view below them, for the main action
 */

import { HeaderHeightContext } from "@react-navigation/elements";
import { useContext } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import SafeEdges from "./SafeEdges";

import layout from "../constants/layout";
import { hearsArrowKeys } from "../device/system/focus";
import { themedStyles } from "../utils/theme";

export default function Page({ children, footer }) {
  const styles = useStyles();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.page}
    >
      <SafeEdges edges={["bottom", "left", "right"]} style={styles.page}>
        {/* With no control in it, keys could not scroll it otherwise. */}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={hearsArrowKeys && footer ? 0 : undefined}
        >
          <View style={[styles.column, styles.content]}>{children}</View>
        </ScrollView>
        {footer && (
          <View style={styles.footer}>
            <View style={[styles.column, styles.actions]}>{footer}</View>
          </View>
        )}
      </SafeEdges>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
    column: {
      width: "100%",
      maxWidth: layout.pageWidth,
      alignSelf: "center",
      paddingHorizontal: layout.margin,
    },
    content: { gap: 20, paddingVertical: layout.margin },
    footer: { borderTopWidth: 1, borderColor: colors.line },
    actions: { gap: layout.gap, paddingVertical: layout.gap },
  }),
);
