.area {
  position: absolute;
  inset: calc(var(--name) + 2px) 0 3px;
  pointer-events: none;
}

.point {
  position: absolute;
  bottom: calc(var(--gain) * 100%);
  left: var(--x);
  display: grid;
  place-items: center;
  width: var(--knob);
  height: var(--knob);
  border-radius: 50%;
  translate: -50% 50%;
  cursor: move;
  outline-offset: -2px;
  pointer-events: auto;
  touch-action: none;
}

.point::before {
  content: "";
  width: 12px;
  height: 12px;
  border: 2px solid var(--color-text);
  border-radius: 50%;
  background: var(--color-background);
}
