/**
 * RadioGrid.js
 * Cells of which one is chosen. In a browser it is one tab stop, and arrow keys
 * move the choice.
 * Props:
 *  - label
 *  - options: [{value, name}]
 *  - value, onChange
 *  - renderCell(value, chosen), cellStyle, style
 */

import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { hearsArrowKeys } from "../device/system/focus";
import Touchable from "./Touchable";

const STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

export default function RadioGrid({
  label,
  options,
  value,
  onChange,
  renderCell,
  cellStyle,
  style,
}) {
  const cells = useRef([]);
  const tabStop = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );

  function moveWithArrows(event) {
    if (!STEPS[event.key]) return;
    event.preventDefault();
    const next = (tabStop + STEPS[event.key] + options.length) % options.length;
    onChange(options[next].value);
    cells.current[next].focus();
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onKeyDown={moveWithArrows}
      style={[styles.grid, style]}
    >
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          ref={(cell) => void (cells.current[index] = cell)}
          role="radio"
          aria-label={option.name}
          aria-checked={option.value === value}

          tabIndex={index === tabStop || !hearsArrowKeys ? 0 : -1}
          onPress={() => onChange(option.value)}
          style={cellStyle}
        >
          {renderCell(option.value, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
});
