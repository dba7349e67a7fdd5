/**
 * vite.config.js
 * Builds the website's pages. Every address in them is relative, so they work
 * from any static host.
 */

import { join } from "node:path";
import { defineConfig } from "vite";
import theme from "../theme/plugin.node.js";
import includes from "./includes.node.js";

const root = import.meta.dirname;
const PAGES = [
  "index.html",
  "404.html",
  "join/index.html",
  "licences/index.html",
  "packs/index.html",
];

export default defineConfig({
  root,
  base: "./",
  appType: "mpa",
  plugins: [theme(), includes()],
  build: {
    // The content security policy allows no data: addresses.
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    rolldownOptions: { input: PAGES.map((page) => join(root, page)) },
  },
});
