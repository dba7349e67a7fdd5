/**
 * tiles.js
 * Sound buttons that play a preview, one at a time. Needs parts/tile.html.
 */

import { labelColourOn } from "../../core/board/colours.js";

const template = document.getElementById("tile");
const alert = document.getElementById("playback-error");
const player = new Audio();
let playing = null;

function markPlaying(button) {
  playing?.setAttribute("aria-pressed", "false");
  playing = button;
  playing?.setAttribute("aria-pressed", "true");
}

async function toggle(button, sound) {
  const wasPlaying = playing === button;
  player.pause();
  markPlaying(null);
  alert.textContent = "";
  if (wasPlaying) return;
  player.src = sound.file;
  try {
    await player.play();
    markPlaying(button);
  } catch (error) {
    // Another tap came before this sound had loaded.
    if (error.name === "AbortError") return;
    alert.textContent = `Can't play “${sound.label}”. Check your connection.`;
  }
}

player.addEventListener("ended", () => markPlaying(null));

export function createTile(sound) {
  const item = template.content.cloneNode(true);
  const button = item.querySelector("button");
  button.style.setProperty("--fill", sound.colour);
  button.style.setProperty("--ink", labelColourOn(sound.colour));
  button.style.setProperty("--length", `${sound.durationMs}ms`);
  button.querySelector(".tile-emoji").textContent = sound.emoji;
  button.querySelector(".tile-label").textContent = sound.label;
  button.addEventListener("click", () => toggle(button, sound));
  return item;
}
