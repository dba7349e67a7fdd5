/**
 * SoundGrid.js
 * The Board's sound buttons.
 * Props:
 *  - group, sounds
 *  - shape: from useGridShape
 *  - arrival: the entry of Activity to light up
 */

import { useState } from "react";
import { StyleSheet } from "react-native";
import { SimpleGrid } from "react-native-super-grid";

import { findMember, memberName } from "../../../core/group/members";
import layout from "../../constants/layout";
import { hasKeyboard } from "../../device/system/keys";
import SoundButton from "./SoundButton";
import { keyOf } from "./useBoardKeys";

/** What a button says while it is new: who added it, if that is known. */
function newsOf(group, { id, stamps }) {
  if (!group.newSounds.includes(id)) return null;
  const author = stamps.added[1];
  return findMember(group, author)
    ? `New from ${memberName(group, author)}`
    : "New";
}

export default function SoundGrid({ group, sounds, shape, arrival }) {
  const [offeredId, setOfferedId] = useState(null);

  function renderSound({ item }) {
    const isLit = item.id === arrival?.soundId;
    return (
      <SoundButton
        sound={item}
        height={shape.height}
        shortcut={hasKeyboard && shape.isWide ? keyOf(item) : undefined}
        news={newsOf(group, item)}
        sender={isLit ? memberName(group, arrival.senderTag) : null}
        arrivalId={isLit ? arrival.id : null}
        offersSend={item.id === offeredId}
        onOfferSend={setOfferedId}
      />
    );
  }

  return (
    <SimpleGrid
      data={sounds}
      maxDimension={shape.width + 2 * layout.gap}
      itemDimension={layout.touchTarget}
      maxItemsPerRow={shape.columns}
      spacing={layout.gap}
      keyExtractor={({ id }) => id}
      style={styles.grid}
      renderItem={renderSound}
    />
  );
}

const styles = StyleSheet.create({
  // The grid puts its spacing round the outside too.
  grid: { margin: -layout.gap },
});
