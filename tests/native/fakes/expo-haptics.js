/** expo-haptics: counts what the phone would have felt. */

import phoneState from "../support/phoneState";

const ticks = phoneState("haptics", () => []);

export const ImpactFeedbackStyle = {
  Light: "light",
  Medium: "medium",
  Heavy: "heavy",
};

export async function impactAsync(style = "medium") {
  ticks.push(style);
}
