/**
 * useBoardHeader.js
 * Puts the group's name, its size and its two buttons in the header.
 */

import Settings from "lucide-react-native/icons/settings";
import Share2 from "lucide-react-native/icons/share-2";
import { useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";

import { groupTitle } from "../../../core/group/group";
import { describeMembership } from "../../../core/group/members";
import IconButton from "../../components/IconButton";

export default function useBoardHeader(navigation, group) {
  const groupId = group.id;
  const title = groupTitle(group);
  const subtitle = describeMembership(group);
  useLayoutEffect(() => {
    const button = (label, icon, screen) => (
      <IconButton
        label={label}
        icon={icon}
        tone="onHeader"
        onPress={() => navigation.navigate(screen, { groupId })}
      />
    );
    navigation.setOptions({
      title,
      subtitle,
      headerRight: () => (
        <View style={styles.row}>
          {button("Share", Share2, "Share group")}
          {button("Group settings", Settings, "Group settings")}
        </View>
      ),
    });
  }, [navigation, groupId, title, subtitle]);
}

const styles = StyleSheet.create({ row: { flexDirection: "row" } });
