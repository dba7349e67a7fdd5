import js from "@eslint/js";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const only = (...sets) => ({ globals: Object.assign({}, ...sets) });

export default [
  { ignores: ["dist/", "data/", ".expo/", "android/", "ios/"] },
  js.configs.recommended,
  {
    files: ["**/*.{js,jsx,mjs,cjs}"],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "19.1" } },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "react/jsx-key": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-uses-vars": "error",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    // core/ runs on Hermes, in browsers and on Node, so it may use little else.
    files: ["core/**"],
    languageOptions: only({ TextDecoder: false, TextEncoder: false }),
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["node:*", "react*", "expo*", "../*"] },
      ],
    },
  },
  {
    files: ["App.js", "index.js", "src/**"],
    languageOptions: only(globals["shared-node-browser"], {
      __DEV__: false,
      process: false,
      requestAnimationFrame: false,
      cancelAnimationFrame: false,
      require: false,
    }),
  },
  {
    files: ["src/**/*.web.js", "website/**"],
    languageOptions: only(globals.browser, globals.worker),
  },
  {
    files: [
      "**/*.config.{js,mjs}",
      "{bin,plugins,relay,scripts,server}/**",
      "website/**/*.node.js",
    ],
    languageOptions: only(globals.node),
  },
  {
    // These also hold functions that run inside a page.
    files: ["{bench,tests}/**"],
    languageOptions: only(globals.node, globals.browser),
  },
  { files: ["tests/native/**"], languageOptions: only(globals.jest) },
];
