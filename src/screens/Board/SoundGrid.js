/**
 * SoundGrid.js
 * The Board's sound buttons.
 * Props:
 *  - group, sounds
 */

import { useState } from "react";
import { StyleSheet } from "react-native";
import { SimpleGrid } from "react-native-super-grid";

import { findMember, memberName } from "../../../core/group/members";
import layout from "../../constants/layout";
import SoundButton from "./SoundButton";
import useTileWidth from "./useTileWidth";

/** What a button says while it is new: who added it, if that is known. */
function newsOf(group, { id, stamps }) {
  if (!group.newSounds.includes(id)) return null;
  const author = stamps.added[1];
  return findMember(group, author)
    ? `New from ${memberName(group, author)}`
    : "New";
}

export default function SoundGrid({ group, sounds }) {
  const [offeredId, setOfferedId] = useState(null);
  return (
    <SimpleGrid
      data={sounds}
      itemDimension={useTileWidth()}
      maxDimension={layout.boardWidth}
      spacing={layout.gap}
      keyExtractor={({ id }) => id}
      style={styles.grid}
      renderItem={({ item }) => (
        <SoundButton
          sound={item}
          news={newsOf(group, item)}
          offersSend={item.id === offeredId}
          onOfferSend={setOfferedId}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The grid puts its spacing round the outside too.
  grid: { margin: -layout.gap },
});
