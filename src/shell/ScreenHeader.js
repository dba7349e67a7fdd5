/**
 * ScreenHeader.js
 * The green header. The stock one lets a long name run under its buttons in a
 * browser, and has a Back too small for a thumb.
 * Props come from the navigator:
 *  - navigation, route, back
 *  - options: its `title`, `subtitle` and `headerRight`, and `wide` to match the Board
 */

import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { StyleSheet, View } from "react-native";
import SafeEdges from "../components/SafeEdges";

import AppText from "../components/AppText";
import IconButton from "../components/IconButton";
import layout from "../constants/layout";
import { themedStyles, useColors } from "../utils/theme";

export default function ScreenHeader({ navigation, route, options, back }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <SafeEdges
      role="banner"
      edges={["top", "left", "right"]}
      style={styles.header}
    >
      <View style={[styles.bar, options.wide && styles.wide]}>
        {back && (
          <IconButton
            label="Back"
            icon={ArrowLeft}
            tone="onHeader"
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.title}>
          {" "}
          <AppText
            role="heading"
            variant="title"
            tone="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {options.title ?? route.name}
          </AppText>
          {options.subtitle && (
            <AppText
              variant="caption"
              tone="onHeaderMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {options.subtitle}
            </AppText>
          )}
        </View>
        {options.headerRight?.({ tintColor: colors.onHeader })}
      </View>
    </SafeEdges>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    header: { backgroundColor: colors.header },
    wide: { maxWidth: layout.tableWidth },
    bar: {
      width: "100%",
      maxWidth: layout.pageWidth,
      alignSelf: "center",
      minHeight: 56,
      flexDirection: "row",
      alignItems: "center",
      gap: 4,
      paddingHorizontal: 4,
    },
    title: { flex: 1 },
  }),
);
