/**
 * theme.js
 * Gives components the colours of the theme that the system asks for.
 */

import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";

import { isLight } from "../../core/board/colours";
import { colorsFor, themes } from "../constants/colors";

const ThemeContext = createContext(themes.light);

export function ThemeProvider({ children }) {
  const colors = colorsFor(useColorScheme());
  return <ThemeContext value={colors}>{children}</ThemeContext>;
}

/** The current table of constants/colors.js. */
export const useColors = () => useContext(ThemeContext);

/** Makes a hook for the styles that `create(colors)` gives, once for each theme. */
export function themedStyles(create) {
  const sheets = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, create(colors));
    return sheets.get(colors);
  };
}

/** The role, black or white in any theme, for text on a sound's colour. */
export const toneOn = (colour) => (isLight(colour) ? "shade" : "glow");
