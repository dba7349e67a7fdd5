/**
 * soundEditor.js
 * Drives the Sound editor in an AppTab (see app.js).
 */

import JSZip from "jszip";

/** Runs in the page, so that Stop is pressed before the take ends by itself. */
function takeReaches({ seconds, thenStop }) {
  const text = document.querySelector("[data-testid=duration]")?.textContent;
  if (!(text?.includes("of") && parseFloat(text) >= seconds)) return false;
  if (thenStop) {
    [...document.querySelectorAll("button")]
      .find(({ textContent }) => textContent === "Stop")
      .click();
  }
  return true;
}

export function soundEditor(app) {
  const { page } = app;
  const slider = (name) => app.role("slider", name);
  const valueOf = async (name) =>
    Number(await slider(name).getAttribute("aria-valuenow"));

  async function chooseFile(file) {
    const choosing = page.waitForEvent("filechooser");
    await app.press("Import MP3");
    await (await choosing).setFiles(file);
  }

  const pick = (bytes, name = "song.mp3") =>
    chooseFile({ name, mimeType: "audio/mpeg", buffer: Buffer.from(bytes) });

  async function pointer([x, y], [toX, toY]) {
    if (!app.touch) {
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(toX, toY, { steps: 6 });
      return page.mouse.up();
    }
    const devtools = await app.context.newCDPSession(page);
    const send = (type, touchPoints) =>
      devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
    await send("touchStart", [{ x, y }]);
    for (const share of [0.2, 0.5, 0.8, 1]) {
      const point = { x: x + share * (toX - x), y: y + share * (toY - y) };
      await send("touchMove", [point]);
    }
    await send("touchEnd", []);
  }

  return {
    slider,
    chooseFile,
    pick,
    open: () => app.press("Add sound"),

    /** `[startMs, endMs]`, as a screen reader is told. */
    range: async () => [await valueOf("Trim start"), await valueOf("Trim end")],

    /** The start, end and length, as they are shown. */
    shownTimes: () =>
      Promise.all(
        ["Start", "End", "Length"].map((id) =>
          page.getByTestId(id).innerText(),
        ),
      ),

    async importMp3(bytes, name = "song.mp3") {
      await pick(bytes, name);
      await app.sees(name);
      await slider("Trim end").waitFor();
    },

    hasRecorded: (seconds) => page.waitForFunction(takeReaches, { seconds }),

    async record(seconds) {
      await Promise.all([
        page.waitForFunction(takeReaches, { seconds, thenStop: true }),
        app.press("Record"),
      ]);
      await slider("Trim end").waitFor();
    },

    /** Drags from the middle of a slider, by finger or mouse. */
    async drag(name, dx, dy = 0) {
      const box = await slider(name).boundingBox();
      const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
      await pointer([x, y], [x + dx, y + dy]);
      // The last move is drawn a moment after it is handled.
      await page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      });
    },

    async save(label) {
      if (label) await app.role("textbox", "Label").fill(label);
      await app.press("Save");
      await app.onBoard();
    },

    /** From the Board: `{revision, sounds}` of the shared file, each sound with its `bytes`. */
    async exported() {
      const zip = await JSZip.loadAsync(await app.shareFile());
      const manifest = JSON.parse(
        await zip.file("manifest.json").async("string"),
      );
      for (const sound of manifest.sounds) {
        sound.bytes = await zip.file(sound.file).async("uint8array");
      }
      return manifest;
    },
  };
}
