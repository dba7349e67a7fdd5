import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";
import { VitePWA } from "vite-plugin-pwa";

import theme from "../theme/plugin.node.js";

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
        rollupFormat: "iife",
      },
    }),
  ],
  // The app's storage names its device modules without an ending, as Metro reads them.
  resolve: { extensions: [".web.js", ".mjs", ".js", ".jsx", ".json"] },
  worker: { format: "es" },
  // The content security policy allows no data: fonts.
  build: { emptyOutDir: true, assetsInlineLimit: 0 },
});
