/**
 * BoardScreen.js
 * A group's sound buttons, and edit mode for arranging them.
 */

import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { BOARD_FULL, roomLeft, visibleSounds } from "../../../core/board/board";
import { searchSounds } from "../../../core/board/search";
import { activeMembers, memberName } from "../../../core/group/members";
import EmptyState from "../../components/EmptyState";
import SafeEdges from "../../components/SafeEdges";
import layout from "../../constants/layout";
import { hasKeyboard } from "../../device/system/keys";
import { useGroup } from "../../store/appStore";
import { showProblem } from "../../utils/toasts";
import ArrangeGrid from "./ArrangeGrid";
import ArrivalCard from "./ArrivalCard";
import BoardDock from "./BoardDock";
import BoardTools from "./BoardTools";
import EmptyBoard from "./EmptyBoard";
import { useFinger, useSteady } from "./fingers";
import KeepAwake from "./KeepAwake";
import NoticeLine from "./notices/NoticeLine";
import useFileNotice from "./notices/useFileNotice";
import useNotices from "./notices/useNotices";
import SoundGrid from "./SoundGrid";
import useArrival from "./useArrival";
import useBoardHeader from "./useBoardHeader";
import useBoardKeys from "./useBoardKeys";
import useBoardPresence from "./useBoardPresence";
import useGridShape from "./useGridShape";

// More than a phone shows at once.
const SEARCHED_FROM = 16;
const KEYS_HINT = "A key plays · with Shift it sends · Esc stops";

const editInstruction = (lifted) =>
  lifted
    ? [`Moving ${lifted.label}`, "Tap the place where it should go"]
    : ["Tap a sound to edit it", "Drag or tap its handle to move it"];

function describeCompany(group) {
  const names = activeMembers(group).map(({ deviceTag }) =>
    memberName(group, deviceTag),
  );
  if (names.length > 0) return `With ${names.join(", ")}`;
  return group.shared ? "Nobody has joined yet" : "Your own board";
}

export default function BoardScreen({ navigation, route }) {
  const { groupId } = route.params;
  const group = useSteady(useGroup(groupId));
  const scrolling = useFinger();
  const [editMode, setEditMode] = useState(false);
  const [lifted, setLifted] = useState(null);
  const [query, setQuery] = useState(null);
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const sounds = visibleSounds(group);
  const editing = editMode && sounds.length > 0;
  const canSearch = sounds.length >= SEARCHED_FROM && !editing;
  const isSearching = canSearch && Boolean(query?.trim());
  const matches = isSearching ? searchSounds(sounds, query) : sounds;
  const shape = useGridShape(sounds.length);
  const { isWide } = shape;
  const isOneRow = isWide || (!group.shared && query === null);
  const open = (screen, params) =>
    navigation.navigate(screen, { groupId, ...params });

  const fileNotice = useFileNotice(group, () => open("Share group"));
  const awaited = group.needsFile && sounds.length === 0 && fileNotice;
  const notices = useNotices(group, {
    open,
    fileNotice: !awaited && fileNotice,
  });
  const [arrival, closeArrival] = useArrival(group);
  useBoardHeader(navigation, group);
  useBoardPresence(group);
  useBoardKeys({
    sounds: editing ? [] : sounds,
    firstMatch: isSearching && matches[0],
    onSearch: canSearch && (() => setQuery("")),
    onEscape: () => setQuery(null),
  });

  function addSound() {
    if (roomLeft(group) > 0) open("Sound editor");
    else showProblem(BOARD_FULL, { detail: "Delete one to make room." });
  }

  function toggleEditing() {
    setEditMode(!editing);
    setLifted(null);
    setQuery(null);
  }

  const card = arrival && !editing && (
    <ArrivalCard
      key={arrival.id}
      {...{ group, arrival }}
      onClose={closeArrival}
      style={[styles.arrival, styles.still, isWide && styles.inDock]}
    />
  );

  return (
    <>
      <SafeEdges edges={["left", "right"]} style={styles.grow}>
        <View style={[styles.column, styles.top, isOneRow && styles.oneRow]}>
          {(isOneRow || group.shared) && (
            <NoticeLine
              notices={notices}
              idle={describeCompany(group)}
              style={isOneRow && styles.grow}
            />
          )}
          <BoardTools
            {...{ group, isWide, editing }}
            search={canSearch && { query, onChange: setQuery }}
            onToggleEditing={toggleEditing}
            onActivity={() => open("Activity")}
          />
        </View>
        <ScrollView
          onTouchMove={editing ? undefined : scrolling.down}
          onTouchEnd={scrolling.up}
          onTouchCancel={scrolling.up}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          onLayout={({ nativeEvent }) =>
            setViewHeight(nativeEvent.layout.height)
          }
          onContentSizeChange={(width, height) => setContentHeight(height)}
          contentContainerStyle={[
            styles.column,
            styles.content,
            contentHeight <= viewHeight && styles.still,
          ]}
        >
          {sounds.length === 0 && (
            <EmptyBoard groupId={groupId} awaited={awaited} onAdd={addSound} />
          )}
          {isSearching && matches.length === 0 && (
            <EmptyState
              emoji="🦗"
              title="No sound has that name"
              message="Try fewer letters, or an emoji."
            />
          )}
          {editing ? (
            <ArrangeGrid
              {...{ sounds, shape, lifted }}
              onLift={setLifted}
              onEdit={({ id }) => open("Sound editor", { soundId: id })}
            />
          ) : (
            <SoundGrid {...{ group, shape, arrival }} sounds={matches} />
          )}
          {group.shared && group.playHere && <KeepAwake />}
        </ScrollView>
        {!isWide && card}
      </SafeEdges>
      <BoardDock
        group={group}
        instruction={editing ? editInstruction(lifted) : null}
        hint={
          isWide &&
          hasKeyboard &&
          !editing &&
          !arrival &&
          sounds.length > 0 &&
          KEYS_HINT
        }
        onAdd={addSound}
      />
      {isWide && card}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  column: {
    width: "100%",
    maxWidth: layout.tableWidth,
    alignSelf: "center",
    paddingHorizontal: layout.margin,
  },
  top: { gap: 4, paddingTop: layout.gap },
  oneRow: { flexDirection: "row", gap: layout.gap, paddingBottom: 2 },
  // The padding at the top has room for a halo.
  content: { gap: layout.margin, paddingTop: 8, paddingBottom: layout.margin },
  // A browser that may pan takes a wobbling finger away, even with nothing to scroll.
  still: { touchAction: "pinch-zoom" },
  arrival: {
    position: "absolute",
    alignSelf: "center",
    bottom: layout.gap,
    width: "92%",
    maxWidth: 480,
  },
  // A wide dock has room, and the last row of buttons stays in view.
  inDock: { bottom: 2, width: 360 },
});
