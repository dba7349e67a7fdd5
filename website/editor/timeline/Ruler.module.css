.ruler {
  display: block;
  width: 100%;
  height: 100%;
  background: var(--color-surface);
  font: 12px var(--font);
  cursor: col-resize;
  outline-offset: -2px;
  touch-action: none;
}
