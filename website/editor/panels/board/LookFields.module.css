.face {
  display: grid;
  grid-template-columns: 112px minmax(0, 1fr);
  align-items: center;
  gap: var(--margin);
}

.emojiField {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
  gap: 3px 0;
}

.label {
  grid-column: 1 / -1;
  color: var(--color-secondary);
  font-size: var(--text-caption);
  font-weight: 600;
}

.emoji {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  max-height: calc(4.5 * var(--control));
  overflow: hidden auto;
  font-size: 22px;
  scrollbar-width: thin;
}

.colours {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 2px;
}

.option {
  position: relative;
  display: grid;
  place-items: center;
  height: var(--control);
  border-radius: var(--radius);
}

.option input {
  position: absolute;
  width: 100%;
  height: 100%;
  margin: 0;
  border: 2px solid transparent;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
  outline-offset: -5px;
}

.option input:checked {
  border-color: var(--color-text);
}

.colour::before {
  content: "";
  position: absolute;
  inset: 4px;
  border-radius: 7px;
  background: var(--swatch);
}
