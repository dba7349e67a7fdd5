/**
 * Slider.jsx
 * A parameter's slider, with its value beside it, which can also be typed.
 * A double click puts it back to its default.
 * Props: param, value, onChange(value), onCommit (at the end of a drag or a
 * key press), bare (the slider alone), name (if the label alone says too little).
 */

import { useId, useState } from "react";

import { clamp } from "../../../core/clamp.js";
import { notify } from "../store/notices.js";
import { formatValue } from "../utils/format.js";
import parseValue from "../utils/parseValue.js";
import typingKeys from "../utils/typingKeys.js";
import styles from "./Slider.module.css";

const LOG_STEPS = 200;

/** Between a parameter's values and the slider's positions. */
function scaleOf({ min, max, step, scale }) {
  if (scale !== "log")
    return { min, max, step, place: (value) => value, valueAt: Number };
  const span = Math.log(max / min);
  return {
    min: 0,
    max: LOG_STEPS,
    step: 1,
    place: (value) => (Math.log(value / min) / span) * LOG_STEPS,
    valueAt(place) {
      const value = min * Math.exp((place / LOG_STEPS) * span);
      return Number((Math.round(value / step) * step).toPrecision(3));
    },
  };
}

const ARROWS = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

export default function Slider({
  param,
  value,
  onChange,
  onCommit,
  bare,
  name = param.label,
}) {
  const id = useId();
  const [typed, setTyped] = useState(null);
  const { place, valueAt, ...range } = scaleOf(param);
  const shown = formatValue(value, param);
  const shareOf = (amount) =>
    `${((place(amount) - range.min) / (range.max - range.min)) * 100}%`;
  // A value that can go either way fills from its middle.
  const origin =
    param.min < 0 && param.max > 0 && param.min === -param.max ? 0 : param.min;

  function set(next) {
    onChange(clamp(next, param.min, param.max));
    onCommit?.();
  }

  function takeTyped() {
    setTyped(null);
    if (!typed?.trim()) return;
    const number = parseValue(typed, param);
    if (Number.isNaN(number)) {
      notify(`${name} can't be “${typed}”.`, {
        detail: `Type a value from ${formatValue(param.min, param)} to ${formatValue(param.max, param)}.`,
      });
    } else if (number !== value) set(number);
  }

  // On a logarithmic scale one position may round back to the same value.
  function stepByKey(event) {
    const way = ARROWS[event.key];
    if (!way || param.scale !== "log") return;
    event.preventDefault();
    let at = Math.round(place(value)) + way;
    while (valueAt(at) === value) at += way;
    onChange(clamp(valueAt(at), param.min, param.max));
  }

  const slider = (
    <input
      id={id}
      type="range"
      {...range}
      className={styles.slider}
      style={{
        "--from": shareOf(Math.min(origin, value)),
        "--to": shareOf(Math.max(origin, value)),
      }}
      value={place(value)}
      aria-label={name}
      aria-valuetext={shown}
      title={bare ? `${name}: ${shown}` : undefined}
      onChange={(event) => onChange(valueAt(event.target.value))}
      onDoubleClick={() => set(param.default)}
      onKeyDown={stepByKey}
      onKeyUp={(event) =>
        /^(Arrow|Page|Home|End)/.test(event.key) && onCommit?.()
      }
      onPointerUp={() => onCommit?.()}
      onTouchEnd={() => onCommit?.()}
    />
  );
  if (bare) return slider;

  return (
    <div className={styles.row}>
      <label htmlFor={id}>{param.label}</label>
      {slider}
      <input
        className={styles.value}
        aria-label={`${name} value`}
        inputMode={param.min < 0 ? "text" : "decimal"}
        value={typed ?? shown}
        onFocus={(event) => event.target.select()}
        onChange={(event) => setTyped(event.target.value)}
        onBlur={takeTyped}
        {...typingKeys(typed, {
          onEnter: takeTyped,
          onEscape: () => setTyped(null),
        })}
      />
    </div>
  );
}
