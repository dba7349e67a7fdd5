.popover {
  padding: 0;
  border: 0;
  overflow: visible;
}

.menu {
  --width: 300px;
  --focus: var(--color-text);
  position: fixed;
  top: var(--top);
  left: min(var(--left), 100vw - var(--width) - 8px);
  width: var(--width);
  max-height: calc(100dvh - var(--top) - 8px);
  padding: 5px;
  overflow-y: auto;
  border: 1px solid var(--color-outline);
  border-radius: var(--radius);
  background: var(--color-background);
  color: var(--color-text);
}

.menu hr {
  margin: 5px 0;
  border: 0;
  border-top: 1px solid var(--color-line);
}

.item {
  display: flex;
  align-items: center;
  gap: var(--gap);
  width: 100%;
  min-height: var(--control);
  padding: 0 var(--gap);
  border-radius: 6px;
  font-size: var(--text-caption);
  text-align: left;
  outline-offset: -2px;
}

.item:enabled:hover {
  background: var(--color-surface);
}

.item svg {
  color: var(--color-accent);
}

.item span {
  flex: 1;
}

.item kbd {
  color: var(--color-muted);
  font: var(--text-small) var(--font);
}

@media (hover: none) {
  .item kbd {
    display: none;
  }
}
