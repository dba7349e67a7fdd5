/**
 * GroupsHeader.js
 * The home screen's gradient header.
 * Props:
 *  - navigation
 */

import { LinearGradient } from "expo-linear-gradient";
import Settings from "lucide-react-native/icons/settings";
import { StyleSheet, View } from "react-native";
import SafeEdges from "../components/SafeEdges";

import AppText from "../components/AppText";
import IconButton from "../components/IconButton";
import layout from "../constants/layout";
import { useColors } from "../utils/theme";

export default function GroupsHeader({ navigation }) {
  const colors = useColors();
  return (
    <LinearGradient colors={[colors.headerTop, colors.headerBottom]}>
      <SafeEdges role="banner" edges={["top", "left", "right"]}>
        <View style={styles.bar}>
          <AppText
            role="heading"
            variant="display"
            tone="onHeader"
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            Group Soundboard
          </AppText>
          <IconButton
            label="Settings"
            icon={Settings}
            tone="onHeader"
            onPress={() => navigation.navigate("Settings")}
          />
        </View>
      </SafeEdges>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: "100%",
    maxWidth: layout.pageWidth,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    paddingTop: 28,
    paddingBottom: layout.gap,
    paddingLeft: layout.margin,
    paddingRight: 4,
  },
  title: { flex: 1 },
});
