/**
 * fingers.js
 * Friends change the board at any moment. While a finger is on it, and for a
 * second tap's time after, it goes on showing what it showed.
 */

import { useEffect, useState } from "react";
import { create } from "zustand";

const SECOND_TAP_MS = 500;

const useFingers = create(() => ({ down: 0 }));
const count = (by) => useFingers.setState(({ down }) => ({ down: down + by }));

function createFinger() {
  let isDown = false;
  const lift = (release) => () => {
    if (isDown) release();
    isDown = false;
  };
  return {
    down() {
      if (!isDown) count(1);
      isDown = true;
    },
    up: lift(() => setTimeout(() => count(-1), SECOND_TAP_MS)),
    // For a press that itself changes the board.
    upAtOnce: lift(() => count(-1)),
  };
}

/** One control's finger. `down`, `up` and `upAtOnce` may each be called twice. */
export function useFinger() {
  const [finger] = useState(createFinger);
  useEffect(() => finger.up, [finger]);
  return finger;
}

/** `value`, or what it was when the finger came down. */
export function useSteady(value) {
  const [shown, setShown] = useState(value);
  // Only a change that is being held back makes a finger cause a render.
  const isHeldBack = useFingers(({ down }) => down > 0 && value !== shown);
  if (!isHeldBack && value !== shown) setShown(value);
  return isHeldBack ? shown : value;
}
