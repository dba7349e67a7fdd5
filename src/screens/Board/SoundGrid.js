/**
 * SoundGrid.js
 * The Board's sound buttons.
 * Props:
 *  - sounds
 */

import { useState } from "react";
import { StyleSheet } from "react-native";
import { SimpleGrid } from "react-native-super-grid";

import layout from "../../constants/layout";
import SoundButton from "./SoundButton";
import useTileWidth from "./useTileWidth";

export default function SoundGrid({ sounds }) {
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
