import { readdirSync } from "node:fs";
import { join } from "node:path";

import js from "@eslint/js";
import importX, { createNodeResolver } from "eslint-plugin-import-x";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const only = (...sets) => ({ globals: Object.assign({}, ...sets) });

const ROOT = import.meta.dirname;

// Each line imports only from the lines below it, and from itself.
const APP_LAYERS = [
  ["App.js", "src/shell"],
  ["src/screens"],
  ["src/components"],
  ["src/store"],
  ["src/sync"],
  ["src/storage"],
  ["src/device"],
  ["src/constants", "src/utils", "src/assets"],
  ["core"],
];

// Outside the app: all that each folder may import besides itself.
const MAY_IMPORT = {
  "website/editor": [
    "website/studio",
    "website/theme",
    "src/storage",
    "src/device",
    "src/constants",
    "core",
  ],
  "website/sounds": ["website/studio", "core"],
  "website/studio": ["core"],
  "website/pages": ["website/theme", "src/constants", "core"],
  "website/theme": ["src/constants", "core"],
  bin: ["relay", "server", "core"],
  relay: ["core"],
  server: ["core"],
};

const zone = (target, allowed) => ({
  target,
  from: ".",
  except: [...allowed, "node_modules"],
  message: `${target} may import only ${allowed.join(", ")}.`,
});

const appZones = APP_LAYERS.flatMap((layer, index) =>
  layer.map((target) => zone(target, APP_LAYERS.slice(index).flat())),
);

const screenZones = readdirSync(join(ROOT, "src/screens")).map((screen) => ({
  target: `src/screens/${screen}`,
  from: "src/screens",
  except: [screen],
  message: "What two screens use belongs in src/components.",
}));

const otherZones = Object.entries(MAY_IMPORT).map(([target, allowed]) =>
  zone(target, [target, ...allowed]),
);

/** Finds files as Metro does, where a platform's twin comes first. */
const resolvingFor = (...platforms) => ({
  "import-x/resolver-next": [
    createNodeResolver({
      extensions: [...platforms.map((name) => `.${name}.js`), ".js", ".web.js"],
    }),
  ],
});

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
    plugins: { "import-x": importX },
    settings: {
      ...resolvingFor(),
      "import-x/extensions": [".js", ".jsx", ".mjs"],
    },
    rules: {
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": [
        "error",
        { basePath: ROOT, zones: [...appZones, ...screenZones, ...otherZones] },
      ],
    },
  },
  ...["android", "ios", "web"].map((platform) => ({
    files: [`**/*.${platform}.js`],
    settings: resolvingFor(platform),
  })),
  {
    files: ["src/{storage,sync}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex:
                "^(react|react-dom|react-native|zustand|@react-navigation|toastify-react-native)(/|$)|/utils/(navigation|toasts|theme|use[A-Z]\\w*)(\\.js)?$",
              message:
                "Report an event, and let src/store decide what is shown.",
            },
          ],
        },
      ],
    },
  },
  {
    // core/ runs on Hermes, in browsers and on Node, so it may use little else.
    files: ["core/**"],
    languageOptions: only({ TextDecoder: false, TextEncoder: false }),
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["node:*", "react*", "expo*"] },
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
