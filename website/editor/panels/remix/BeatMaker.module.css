.footer {
  margin: 0 calc(-1 * var(--margin)) calc(-1 * var(--margin));
}

.pads {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 6px;
  min-height: 56px;
}

.pads:has(> :nth-child(9)) {
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 4px;
}

.pads:has(> :nth-child(9)) .pad {
  height: 52px;
  padding: 16px 4px 4px;
}

.pad {
  position: relative;
  height: 56px;
  padding: 8px 8px 8px 20px;
  border: 2px solid transparent;
  border-radius: var(--radius);
  background: color-mix(in srgb, var(--swatch) 22%, var(--color-background));
  color: var(--ink);
}

.pad[aria-pressed="true"] {
  border-color: var(--color-text);
}

.pad b {
  position: absolute;
  top: 2px;
  left: 6px;
  color: var(--color-text);
  font-size: var(--text-small);
}

.wave {
  display: block;
  width: 100%;
  height: 100%;
}

.steps {
  display: grid;
  grid-template-columns: repeat(8, minmax(0, 1fr));
  gap: 5px 2px;
}

.step {
  display: grid;
  align-content: space-between;
  height: 48px;
  padding: 3px;
  border: 1px solid var(--color-line);
  border-radius: 7px;
  color: var(--color-muted);
  font-size: var(--text-small);
}

/* Every fourth step starts a beat. */
.step:nth-child(4n + 1) {
  background: var(--color-line);
  color: var(--color-text);
  font-weight: 700;
}

.step[aria-pressed="true"] {
  border-color: transparent;
  background: var(--swatch);
  color: var(--on-swatch);
}

.step[data-sounding="true"] {
  outline: 3px solid var(--color-text);
  outline-offset: -2px;
}

.others {
  display: flex;
  gap: 1px;
  height: 12px;
}

.others i {
  flex: 1;
  border-radius: 3px;
  background: var(--swatch);
}
