/**
 * BoardTools.js
 * The row above the buttons: Play sounds here, the search, Activity and Edit.
 * Props:
 *  - group, isWide
 *  - search: {query, onChange}, on a large board. A null `query` is closed
 *  - editing, onToggleEditing, onActivity
 */

import Check from "lucide-react-native/icons/check";
import History from "lucide-react-native/icons/history";
import Pencil from "lucide-react-native/icons/pencil";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { StyleSheet, TextInput, useWindowDimensions, View } from "react-native";

import ActionButton from "../../components/ActionButton";
import AppText from "../../components/AppText";
import IconButton from "../../components/IconButton";
import { SwitchTrack } from "../../components/SwitchRow";
import Touchable from "../../components/Touchable";
import layout from "../../constants/layout";
import typography from "../../constants/typography";
import { allowAudio } from "../../device/audio/player";
import { playsInPage } from "../../device/notifications/notifications";
import { patchGroup } from "../../store/groupActions";
import { themedStyles, useColors } from "../../utils/theme";

function PlayHere({ group: { id, playHere } }) {
  const styles = useStyles();
  function toggle() {
    if (!playHere) allowAudio();
    return patchGroup(id, { playHere: !playHere });
  }
  return (
    <Touchable
      role="switch"
      aria-label="Play sounds here"
      aria-checked={playHere}
      onPress={toggle}
      style={[styles.row, styles.playHere]}
    >
      <SwitchTrack value={playHere} small />
      <View style={styles.shrink}>
        <AppText variant="small" numberOfLines={1}>
          Play sounds here
        </AppText>
        <AppText tone="muted" numberOfLines={1} style={styles.fact}>
          Even in Do Not Disturb
        </AppText>
      </View>
    </Touchable>
  );
}

function SearchField({ query, onChange }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.search]}>
      <TextInput
        autoFocus
        role="searchbox"
        aria-label="Search sounds"
        placeholder="Search sounds"
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        blurOnSubmit={!playsInPage}
        value={query}
        onChangeText={onChange}
        style={styles.field}
      />
      <IconButton
        label="Close search"
        icon={X}
        onPress={() => onChange(null)}
      />
    </View>
  );
}

export default function BoardTools({
  group,
  isWide,
  search,
  editing,
  onToggleEditing,
  onActivity,
}) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasSwitch = group.shared && playsInPage;
  const isSearching = search && search.query !== null;
  const hasWords =
    isWide || (group.shared && !hasSwitch && width / fontScale >= 360);
  const tool = (label, icon, onPress) =>
    hasWords ? (
      <ActionButton kind="plain" {...{ label, icon, onPress }} />
    ) : (
      <IconButton {...{ label, icon, onPress }} />
    );

  return (
    <View style={[styles.row, styles.tools]}>
      {hasSwitch && (isWide || !isSearching) && <PlayHere group={group} />}
      {isSearching && <SearchField {...search} />}
      {(isWide || !isSearching) && (
        <>
          {search &&
            !isSearching &&
            tool("Search", Search, () => search.onChange(""))}
          {(group.shared || group.activity.length > 0) &&
            tool("Activity", History, onActivity)}
          {group.sounds.length > 0 &&
            tool(
              editing ? "Done" : "Edit",
              editing ? Check : Pencil,
              onToggleEditing,
            )}
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center" },
    tools: {
      minHeight: layout.touchTarget,
      justifyContent: "flex-end",
      marginRight: -layout.gap,
    },
    playHere: {
      flexShrink: 1,
      gap: 8,
      marginRight: "auto",
      paddingRight: layout.gap,
    },
    fact: { fontSize: 12 },
    shrink: { flexShrink: 1 },
    search: { flexGrow: 1, flexShrink: 1 },
    field: {
      ...typography.body,
      flex: 1,
      minWidth: 0,
      minHeight: layout.touchTarget,
      paddingHorizontal: 12,
      paddingVertical: 0,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: layout.radius,
      color: colors.text,
    },
  }),
);
