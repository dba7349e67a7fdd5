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

// For a dark bedroom: no white ground, and a header that does not glare.
const dark = {
  ...light,
  background: "#101412",
  surface: "#1B211D",
  line: "#2F3832",
  outline: "#78847B",

  text: "#ECF0EC",
  secondary: "#CBD3CC",
  muted: "#A0ABA2",

  header: "#0B3D14",
  headerTop: "#11521C",
  headerBottom: "#07290D",
  onHeader: "#F2F7F2",
  onHeaderMuted: "#C4DCC6",

  accent: "#79D683",
  accentSoft: "#4DBA5B",
  accentStrong: "#A6E8AD",
  accentTint: "#16301B",
  onAccent: "#06210A",

  dangerText: "#FF9C8A",
  dangerTint: "#3B1812",
  warningText: "#F5CF72",
  warningTint: "#352A0D",

  toast: "#343D37",
  scrim: "#000000B3",
};

/** By the system's name for each. */
export const themes = { light, dark };

export const colorsFor = (scheme) => themes[scheme] ?? light;

/** For what no theme reaches: icons, the splash screen and notifications. */
export const brandColors = light;
