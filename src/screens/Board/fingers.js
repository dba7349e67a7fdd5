/**
 * fingers.js
 * Friends change the board at any moment. While a finger is on it, and for a
 * second tap's time after, it goes on showing what it showed.
 */

import { useState } from "react";
import { create } from "zustand";

const SECOND_TAP_MS = 500;

const useFingers = create(() => ({ down: 0 }));
const count = (by) => useFingers.setState(({ down }) => ({ down: down + by }));

/** Gives the way to lift it, which may be called more than once. */
export function putFingerDown() {
  let isDown = true;
  count(1);
  return () => {
    if (isDown) setTimeout(() => count(-1), SECOND_TAP_MS);
    isDown = false;
  };
}

/** `value`, or what it was when the finger came down. */
export function useSteady(value) {
  const [shown, setShown] = useState(value);
  // Only a change that is being held back makes a finger cause a render.
  const isHeldBack = useFingers(({ down }) => down > 0 && value !== shown);
  if (!isHeldBack && value !== shown) setShown(value);
  return isHeldBack ? shown : value;
}
