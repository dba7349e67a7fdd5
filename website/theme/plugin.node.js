/**
 * plugin.node.js
 * The Vite plugin that turns `@tokens;` in a style sheet into the app's theme
 * tokens, as CSS variables.
 */

import { SWATCHES } from "../../core/board/colours.js";
import { themes } from "../../src/constants/colors.js";
import layout from "../../src/constants/layout.js";
import typography from "../../src/constants/typography.js";

const kebab = (name) => name.replace(/[A-Z]/g, "-$&").toLowerCase();

const variables = (pairs) =>
  pairs.map(([name, value]) => `--${kebab(name)}: ${value};`).join("");

const colorsOf = (scheme) =>
  `color-scheme: only ${scheme};` +
  variables(
    Object.entries(themes[scheme]).map(([role, hex]) => [`color-${role}`, hex]),
  );

const SHARED = variables([
  ...Object.entries(layout).map(([name, size]) => [name, `${size}px`]),
  // In rem, so that text follows the browser's font size.
  ...Object.entries(typography).map(([name, { fontSize }]) => [
    `text-${name}`,
    `${fontSize / 16}rem`,
  ]),
  ...SWATCHES.map(({ name, hex }) => [`swatch${name}`, hex]),
]);

const TOKENS =
  SHARED +
  Object.keys(themes)
    .map((scheme) =>
      scheme === "light"
        ? colorsOf(scheme)
        : `@media (prefers-color-scheme: ${scheme}) {${colorsOf(scheme)}}`,
    )
    .join("");

export default function theme() {
  const tokens = {
    postcssPlugin: "tokens",
    AtRule: {
      tokens(rule, { parse }) {
        const from = rule.source.input.file;
        rule.replaceWith(parse(TOKENS, { from }).nodes);
      },
    },
  };
  return {
    name: "theme",
    config: () => ({ css: { postcss: { plugins: [tokens] } } }),
  };
}
