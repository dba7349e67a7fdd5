.marks {
  position: absolute;
  inset: 0 0 0 var(--heads);
  z-index: 4;
  overflow: clip;
  pointer-events: none;
}

.marks i {
  position: absolute;
  inset: 0 auto 0 0;
  width: var(--width);
  translate: var(--left);
}

.marks .veil {
  top: calc(var(--ruler) + var(--export));
  background: var(--color-line);
  opacity: 0.45;
}

.range {
  border: solid var(--swatch-blue);
  border-width: 0 1px;
  background: linear-gradient(
      color-mix(in srgb, var(--swatch-blue) 24%, transparent) 0 0
    )
    top / 100% var(--ruler) no-repeat;
}

.guide {
  border-left: 1px dashed var(--color-text);
}

.playhead {
  --width: 2px;
  margin-left: -1px;
  background: var(--color-danger);
  will-change: translate;
}

.playhead::before {
  content: "";
  position: absolute;
  left: -5px;
  width: 12px;
  height: 11px;
  background: inherit;
  clip-path: polygon(0 0, 100% 0, 100% 50%, 50% 100%, 0 50%);
}
