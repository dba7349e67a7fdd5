.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--gap);
}

.done {
  display: flex;
  align-items: center;
  gap: var(--gap);
  padding: 8px 8px 8px var(--margin);
  border-radius: var(--radius);
  background: var(--color-accent-tint);
  color: var(--color-accent-strong);
  font-size: var(--text-caption);
  font-weight: 600;
}

.done p {
  flex: 1;
  overflow-wrap: anywhere;
}

.buttons {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(6.25rem, 1fr));
  gap: var(--gap);
}

.button {
  border-radius: var(--radius-large);
}

.button[aria-pressed="true"] {
  outline: 3px solid var(--color-accent);
  outline-offset: 2px;
}

.button:focus-visible {
  outline-color: var(--color-text);
}
