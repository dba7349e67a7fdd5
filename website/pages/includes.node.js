/**
 * includes.node.js
 * The Vite plugin that fills in a page at build time: `{{part:header}}` is a
 * file in parts/, `{{icon:Download}}` a lucide icon, `{{root}}` the way home.
 */

import { readFileSync } from "node:fs";
import { join } from "node:path";
import * as icons from "lucide-react";
import { createElement } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { brandColors } from "../../src/constants/colors.js";

const readPart = (name) =>
  readFileSync(join(import.meta.dirname, "parts", `${name}.html`), "utf8");

const drawIcon = (name) =>
  renderToStaticMarkup(createElement(icons[name], { "aria-hidden": true }));

function fillIn(html, { path }) {
  const folders = path.split("/").slice(1, -1);
  const root = "../".repeat(folders.length) || "./";
  const here = `href="${root}${folders.join("/")}/"`;
  return html
    .replace(/\{\{part:(\w+)\}\}/g, (_, name) => readPart(name))
    .replace(/\{\{icon:(\w+)\}\}/g, (_, name) => drawIcon(name))
    .replace(/\{\{color:(\w+)\}\}/g, (_, name) => brandColors[name])
    .replaceAll("{{root}}", root)
    .replaceAll(here, `${here} aria-current="page"`);
}

export default function includes() {
  return {
    name: "includes",
    transformIndexHtml: { order: "pre", handler: fillIn },
  };
}
