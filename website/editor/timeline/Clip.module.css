.clip {
  --name: 20px;
  --grip: 12px;
  --knob: 22px;
  position: absolute;
  top: calc(var(--number) * var(--row));
  left: var(--left);
  width: var(--width);
  min-width: 2px;
  height: var(--row);
}

.selected {
  z-index: 2;
}

/* Echo and reverb ring on past the end. */
.tail {
  position: absolute;
  inset: calc(var(--name) + 10px) auto 12px 100%;
  width: var(--width);
  background: color-mix(in srgb, var(--swatch) 25%, transparent);
  clip-path: polygon(0 0, 25% 35%, 100% 50%, 25% 65%, 0 100%);
  pointer-events: none;
}

.face {
  position: absolute;
  inset: 2px 0 3px;
  border-radius: 6px;
  background: color-mix(in srgb, var(--swatch) 16%, transparent);
  cursor: var(--clip-cursor, grab);
  outline-offset: 0;
}

.face::after {
  content: "";
  position: absolute;
  inset: 0;
  border: 1px solid var(--swatch);
  border-radius: inherit;
  pointer-events: none;
}

.selected .face {
  background: color-mix(in srgb, var(--swatch) 28%, transparent);
}

.selected .face::after {
  border: 2px solid var(--color-text);
}

.held {
  touch-action: none;
}

.unheard .face {
  --swatch: var(--color-muted);
  --on-swatch: var(--color-background);
}

.unheard .wave {
  filter: grayscale(1);
  opacity: 0.4;
}

.name {
  display: block;
  height: var(--name);
  overflow: hidden;
  border-radius: 6px 6px 0 0;
  background: var(--swatch);
  color: var(--on-swatch);
  font-size: 12px;
  font-weight: 700;
  line-height: var(--name);
  text-indent: calc(8px + var(--hidden));
  text-overflow: ellipsis;
  white-space: nowrap;
}

.name em {
  margin-left: 4px;
  font-style: normal;
  font-weight: 400;
}

.wave {
  display: block;
  width: 100%;
  height: calc(100% - var(--name));
  pointer-events: none;
}

.clip > i {
  position: absolute;
  display: none;
  touch-action: none;
}

.selected > i {
  display: block;
}

@media (hover: hover) {
  .clip:hover > i {
    display: block;
  }
}

.clip > i::before {
  content: "";
  position: absolute;
  inset: 0;
  margin: auto;
  border: 2px solid var(--color-text);
  border-radius: 6px;
  background: var(--color-background);
}

.trimStart,
.trimEnd {
  inset: var(--name) auto 0;
  width: var(--grip);
  cursor: ew-resize;
}

.trimStart {
  left: calc(var(--grip) / -2);
}

.trimEnd {
  right: calc(var(--grip) / -2);
}

.trimStart::before,
.trimEnd::before {
  width: 8px;
  height: 24px;
}

.fadeIn,
.fadeOut {
  top: calc(var(--name) + 3px - var(--knob) / 2);
  left: calc(var(--x) - var(--knob) / 2);
  width: var(--knob);
  height: var(--knob);
  cursor: col-resize;
}

.fadeIn::before,
.fadeOut::before {
  width: 11px;
  height: 11px;
}

@media (pointer: coarse) {
  .clip {
    --grip: 36px;
    --knob: 32px;
  }

  /* Above the knob, so that a finger on the trim handle gets the trim. */
  .fadeIn,
  .fadeOut {
    top: -3px;
  }

  .clip > :is(.fadeIn, .fadeOut)::before {
    margin-bottom: 0;
  }
}
