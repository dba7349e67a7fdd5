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

/* There is room for one row to stay in view: that of the button just pressed. */
@media (height < 500px) {
  div.footer {
    display: contents;
  }

  .footer > * {
    margin: 0 var(--margin) 8px;
  }

  .footer > .chosen {
    position: sticky;
    bottom: 0;
    z-index: 1;
    margin: 0;
    padding: 4px var(--margin);
    background: var(--color-background);
  }
}
