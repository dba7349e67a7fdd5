/**
 * icons.js
 * Draws the app's mark, three buttons and a note, into
 * src/assets/icons/. Run it after changing the drawing or the theme.
 */

import { writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { brandColors as colors } from "../src/constants/colors.js";
import { launchBrowser } from "../tests/support/browser.js";

const folder = fileURLToPath(new URL("../src/assets/icons/", import.meta.url));

const button = (x, y) =>
  `<rect x="${x}" y="${y}" width="45" height="45" rx="11"/>`;
const NOTE = `<circle cx="70" cy="33" r="12"/><path d="M75 33V2.5q0-3 3-2.4l17 4.4q3 .8 3 4v6q0 3-3 2.3L82 13.5V33z"/>`;

/** The mark, centred on a 100 by 100 canvas of which it spans `share`. */
const mark = (share) =>
  `<g fill="${colors.onHeader}" transform="translate(50 50) scale(${share}) translate(-50 -50)">` +
  button(0, 0) +
  button(0, 55) +
  button(55, 55) +
  `${NOTE}</g>`;

const ground = (radius) =>
  `<linearGradient id="green" x2="0" y2="1"><stop stop-color="${colors.headerTop}"/><stop offset="1" stop-color="${colors.headerBottom}"/></linearGradient>` +
  `<rect width="100" height="100" rx="${radius}" fill="url(#green)"/>`;

const svg = (content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>\n`;

const logo = svg(ground(22) + mark(0.62));

const PICTURES = [
  ["icon", 1024, svg(ground(0) + mark(0.56))],
  // Android's launchers may crop all but a circle of 61%.
  ["adaptive-icon", 432, svg(mark(0.42))],
  ["splash", 512, svg(mark(0.66))],
  ["notification-icon", 96, svg(mark(0.84))],
  ["favicon", 192, logo],
];

writeFileSync(`${folder}logo.svg`, logo);
const browser = await launchBrowser();
for (const [name, size, drawing] of PICTURES) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  await page.setContent(`<body style="margin:0">${drawing}`);
  await page.screenshot({ path: `${folder}${name}.png`, omitBackground: true });
}
await browser.close();
