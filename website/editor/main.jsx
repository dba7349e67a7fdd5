/**
 * main.jsx
 * Starts the editor.
 */

import "../theme/theme.css";
import "./base.css";

import { createRoot } from "react-dom/client";

import { openLink } from "./actions/opening.js";
import App from "./App.jsx";
import { startPreview } from "./audio/preview.js";
import { startAutosave } from "./storage/autosave.js";
import { showError } from "./store/notices.js";
import singlePresses from "./utils/singlePresses.js";

// Long enough for the first sound to be opened before the rest is fetched.
const OFFLINE_DELAY_MS = 1500;

createRoot(document.getElementById("editor")).render(<App />);
startPreview();
singlePresses();
// An edit that meets a limit throws from wherever it was made.
addEventListener("error", (event) => {
  if (event.error?.name !== "UserError") return;
  event.preventDefault();
  showError(event.error);
});
startAutosave().then(() => {
  openLink();
  addEventListener("hashchange", openLink);
});

// Browsers have no service workers on plain HTTP, and may refuse one in private.
setTimeout(
  () => navigator.serviceWorker?.register("./sw.js").catch(() => {}),
  OFFLINE_DELAY_MS,
);
