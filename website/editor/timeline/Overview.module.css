.overview {
  position: relative;
  display: flex;
  flex: none;
  height: var(--touch-target);
  border-bottom: 1px solid var(--color-line);
}

.label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: var(--heads);
  padding: 0 var(--gap) 0 var(--margin);
  border-right: 1px solid var(--color-line);
  background: var(--color-surface);
  color: var(--color-muted);
  font-size: var(--text-small);
  font-variant-numeric: tabular-nums;
}

.label strong {
  font-weight: 600;
}

.strip {
  position: relative;
  flex: 1;
  min-width: 0;
  margin: 0 var(--gap);
  overflow: clip;
  cursor: grab;
  outline-offset: -2px;
  touch-action: none;
}

.strip canvas {
  position: absolute;
  top: 3px;
  width: 100%;
  height: 36px;
}

.view,
.window {
  position: absolute;
  left: var(--left);
  width: var(--width);
}

.window {
  top: 3px;
  bottom: 5px;
  min-width: 10px;
  border: 2px solid var(--color-accent);
  border-radius: 6px;
  background: color-mix(in srgb, var(--color-accent-soft) 10%, transparent);
}

.view {
  bottom: 0;
  min-width: 6px;
  height: 3px;
  border-radius: 2px;
  background: var(--color-secondary);
}

.progress {
  position: absolute;
  right: var(--margin);
  top: 14px;
  width: 80px;
  pointer-events: none;
}

@media (width < 900px) {
  .label {
    display: none;
  }
}
