.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 5px;
}

.chip {
  position: relative;
  display: grid;
  flex: 1 1 auto;
  place-items: center;
  min-height: var(--control);
  padding: 0 var(--gap);
  border: 1px solid var(--color-line);
  border-radius: var(--radius);
  background: var(--color-background);
  font-size: var(--text-caption);
  font-weight: 600;
}

.chip input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.chip:has(:checked) {
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
  color: var(--color-accent);
}
