/**
 * ArrangeGrid.js
 * The Board in edit mode. One flat list, so that a dragged tile can pass over
 * the rows below it.
 * Props:
 *  - sounds, onEdit(sound)
 *  - shape: from useGridShape
 *  - lifted, onLift(sound | null): the sound picked up to be put elsewhere
 */

import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { clamp } from "../../../core/clamp";
import layout from "../../constants/layout";
import { placeSound } from "../../store/soundActions";
import { showError } from "../../utils/toasts";
import ArrangeTile from "./ArrangeTile";

export default function ArrangeGrid({ sounds, shape, lifted, onLift, onEdit }) {
  const { columns } = shape;
  const rows = Math.ceil(sounds.length / columns);
  const cellWidth = { width: `${Math.floor(10000 / columns) / 100}%` };
  const size = useRef(null);
  const [draggedId, setDraggedId] = useState(null);

  async function move(sound, place) {
    await placeSound(sound.groupId, sound.id, place).catch(showError);
    setDraggedId(null);
    onLift(null);
  }

  function drop(sound, dx, dy) {
    const columnsMoved = Math.round((dx * columns) / size.current.width);
    const rowsMoved = Math.round((dy * rows) / size.current.height);
    const column = clamp(
      (sound.position % columns) + columnsMoved,
      0,
      columns - 1,
    );
    const row = clamp(
      Math.floor(sound.position / columns) + rowsMoved,
      0,
      rows - 1,
    );
    return move(sound, clamp(row * columns + column, 0, sounds.length - 1));
  }

  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
    >
      {sounds.map((sound, place) => (
        <View
          key={sound.id}
          style={[
            styles.cell,
            cellWidth,
            sound.id === draggedId && styles.onTop,
          ]}
        >
          <ArrangeTile
            sound={sound}
            height={Math.min(shape.height, 140)}
            lifted={sound.id === lifted?.id || sound.id === draggedId}
            name={
              lifted
                ? `Put it at place ${place + 1}, now ${sound.label}`
                : `Edit ${sound.label}`
            }
            onPress={() => (lifted ? move(lifted, place) : onEdit(sound))}
            onLift={() => onLift(sound.id === lifted?.id ? null : sound)}
            onDragStart={() => setDraggedId(sound.id)}
            onDrop={(dx, dy) => drop(sound, dx, dy)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -layout.gap / 2 },
  cell: { padding: layout.gap / 2 },
  onTop: { zIndex: 1 },
});
