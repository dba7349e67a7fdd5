/**
 * drawing.js
 * What every waveform canvas needs.
 */

/** Sizes and clears a canvas, and gives its context, which counts in CSS pixels. */
export function freshContext(canvas, width, height) {
  const ratio = Math.min(2, devicePixelRatio);
  const across = Math.max(1, Math.round(width * ratio));
  const down = Math.round(height * ratio);
  // Setting a size, even the same one, makes a new bitmap and a new layout.
  if (canvas.width !== across) canvas.width = across;
  if (canvas.height !== down) canvas.height = down;
  const context = canvas.getContext("2d");
  context.setTransform(ratio, 0, 0, ratio, 0, 0);
  context.clearRect(0, 0, across, down);
  return context;
}

/** Draws one column per pixel. `extremesAt(x)` gives `[lowest, highest]`, full scale being 1. */
export function drawWave(context, width, height, extremesAt) {
  const middle = height / 2;
  const reach = middle - 1;
  for (let x = 0; x < width; x++) {
    const [low, high] = extremesAt(x);
    const top = Math.min(1, high) * reach;
    const bottom = Math.min(1, -low) * reach;
    context.fillRect(x, middle - top - 0.5, 1, top + bottom + 1);
  }
}
