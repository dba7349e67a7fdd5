/**
 * colors.js
 * A table of colours for each theme, shared by the app, the website and the
 * editor. A colour is named for its role, and `onX` is what is drawn on `x`.
 */

const light = {
  background: "#FFFFFF",
  surface: "#F5F5F5",
  line: "#E0E0E0",
  outline: "#8A8A8A",

  text: "#141414",
  secondary: "#353535",
  muted: "#626262",

  header: "#006000",
  headerTop: "#008000",
  headerBottom: "#004000",
  onHeader: "#FFFFFF",
  onHeaderMuted: "#E6F2E6",

  accent: "#006000",
  accentSoft: "#008000",
  accentStrong: "#004000",
  accentTint: "#E6F2E6",
  onAccent: "#FFFFFF",

  danger: "#E12504",
  dangerStrong: "#B81D02",
  dangerText: "#B81D02", // `danger` is under 4.5:1 on the grey rows
  dangerTint: "#FDECE8",
  onDanger: "#FFFFFF",
  warningText: "#6B4700",
  warningTint: "#FFF4D6",

  toast: "#141414",
  onToast: "#FFFFFF",
  onToastMuted: "#E0E0E0",

  scrim: "#00000099",
  // Mixed into another colour, to darken or to lighten it.
  shade: "#000000",
  glow: "#FFFFFF",
  // Many scanners read only a dark code on a light ground.
  qrCode: "#000000",
  qrGround: "#FFFFFF",
};

/** By the system's name for each: "light" or "dark". */
export const themes = { light };

export const colorsFor = (scheme) => themes[scheme] ?? light;

/** For what no theme reaches: icons, the splash screen and notifications. */
export const brandColors = light;
