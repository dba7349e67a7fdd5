/* Not inherited, or every scroll would restyle every part of every clip. */
@property --grid {
  syntax: "*";
  inherits: false;
}

@property --grid-start {
  syntax: "*";
  inherits: false;
}

@property --left {
  syntax: "*";
  inherits: false;
}

@property --width {
  syntax: "*";
  inherits: false;
}

.lanes {
  position: relative;
  grid-area: 1 / 2;
  overflow: clip;
  background: linear-gradient(to right, var(--color-line) 1px, transparent 1px)
    var(--grid-start) 0 / var(--grid) 100%;
  outline-offset: -2px;
  touch-action: pan-y;
}

.lanes[data-tool="range"] {
  --clip-cursor: text;
  cursor: text;
}

.lanes[data-tool="envelope"] {
  --clip-cursor: crosshair;
}

.lane {
  height: var(--row);
  border-bottom: 1px solid var(--color-line);
}

.range {
  position: absolute;
  left: var(--left);
  z-index: 3;
  width: var(--width);
  height: var(--row);
  background: color-mix(in srgb, var(--swatch-blue) 24%, transparent);
  pointer-events: none;
}
