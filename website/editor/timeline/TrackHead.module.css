.head {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: center;
  gap: 4px;
  height: var(--row);
  padding: 0 6px 0 var(--margin);
  border: solid var(--color-line);
  border-width: 0 1px 1px 0;
  background: var(--color-surface);
}

.name {
  display: flex;
  align-items: center;
  gap: 7px;
  min-height: 28px;
  border-radius: 6px;
  color: var(--color-secondary);
  font-size: var(--text-caption);
  font-weight: 600;
  outline-offset: -2px;
}

.name b {
  flex: none;
  width: 22px;
  border-radius: 6px;
  background: var(--swatch);
  color: var(--on-swatch);
  font-size: 12px;
  line-height: 22px;
}

.name b::before {
  content: attr(data-number);
}

.name span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.controls {
  --slider-height: 28px;
  display: flex;
  gap: 3px;
}

.controls button {
  flex: none;
  width: 26px;
  border: 1px solid var(--color-line);
  border-radius: 6px;
  background: var(--color-background);
  color: var(--color-muted);
  font-size: 12px;
  font-weight: 700;
}

.controls button[aria-pressed="true"] {
  border-color: transparent;
  background: var(--color-secondary);
  color: var(--color-background);
}

@media (width < 900px) {
  .head {
    align-content: stretch;
    padding: 0;
  }

  .name {
    flex-direction: column;
    justify-content: center;
  }

  .name span,
  .controls {
    display: none;
  }
}
