/**
 * GroupsHeader.js
 * The home screen's gradient header.
 * Props:
 *  - navigation
 */

import { LinearGradient } from "expo-linear-gradient";
import Settings from "lucide-react-native/icons/settings";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import AppText from "../components/AppText";
import IconButton from "../components/IconButton";
import colors from "../constants/colors";
import layout from "../constants/layout";

export default function GroupsHeader({ navigation }) {
  return (
    <LinearGradient colors={[colors.primaryLight, colors.primaryDark]}>
      <SafeAreaView role="banner" edges={["top", "left", "right"]}>
        <View style={styles.bar}>
          <AppText
            role="heading"
            variant="display"
            tone="white"
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            Group Soundboard
          </AppText>
          <IconButton
            label="Settings"
            icon={Settings}
            tone="white"
            onPress={() => navigation.navigate("Settings")}
          />
        </View>
      </SafeAreaView>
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
