import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";
import { VitePWA } from "vite-plugin-pwa";

import theme from "../theme/plugin.node.js";

// Decoders of rarer formats. The service worker keeps each once it has been used.
const ON_DEMAND = "assets/decoders";
const RARE_DECODER =
  /node_modules\/(@audio\/decode-(?!wav)|@wasm-audio-decoders\/(?!common)|codec-parser)/;

const chunkFileNames = ({ moduleIds }) =>
  `${moduleIds.some((id) => RARE_DECODER.test(id)) ? ON_DEMAND : "assets"}/[name]-[hash].js`;

export default defineConfig({
  root: import.meta.dirname,
  base: "./",
  plugins: [
    theme(),
    react(),
    VitePWA({
      strategies: "injectManifest",
      srcDir: ".",
      filename: "sw.js",
      injectRegister: false,
      manifest: false,
      injectManifest: {
        globPatterns: ["**/*.{html,js,css,wasm,woff2,svg}"],
        globIgnores: [`${ON_DEMAND}/**`],
        rollupFormat: "iife",
      },
    }),
  ],
  // The app's storage names its device modules without an ending, as Metro reads them.
  resolve: { extensions: [".web.js", ".mjs", ".js", ".jsx", ".json"] },
  worker: { format: "es", rolldownOptions: { output: { chunkFileNames } } },
  // The content security policy allows no data: fonts.
  build: { emptyOutDir: true, assetsInlineLimit: 0 },
});
