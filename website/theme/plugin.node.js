/**
 * plugin.node.js
 * The Vite plugin that turns `@tokens;` in a style sheet into the app's theme
 * tokens, as CSS variables.
 */

import { SWATCHES, labelColourOn } from "../../core/board/colours.js";
import colors from "../../src/constants/colors.js";
import layout from "../../src/constants/layout.js";
import typography from "../../src/constants/typography.js";

const kebab = (name) => name.replace(/[A-Z]/g, "-$&").toLowerCase();

const TOKENS = [
  ...Object.entries(colors).map(([name, hex]) => [`color-${name}`, hex]),
  ...Object.entries(layout).map(([name, size]) => [name, `${size}px`]),
  // In rem, so that text follows the browser's font size.
  ...Object.entries(typography).map(([name, { fontSize }]) => [
    `text-${name}`,
    `${fontSize / 16}rem`,
  ]),
  ...SWATCHES.flatMap(({ name, hex }) => [
    [`swatch${name}`, hex],
    [`onSwatch${name}`, labelColourOn(hex)],
  ]),
].map(([name, value]) => ({ prop: `--${kebab(name)}`, value }));

export default function theme() {
  const tokens = {
    postcssPlugin: "tokens",
    AtRule: {
      tokens(rule, { decl }) {
        const { source } = rule;
        rule.replaceWith(TOKENS.map((token) => decl({ ...token, source })));
      },
    },
  };
  return {
    name: "theme",
    config: () => ({ css: { postcss: { plugins: [tokens] } } }),
  };
}
