.dialog {
  flex-direction: column;
  width: 460px;
  max-width: calc(100vw - 2 * var(--margin));
  max-height: calc(100dvh - 2 * var(--margin));
  padding: 0;
  border: 0;
  border-radius: var(--radius-large);
  color: inherit;
}

.dialog[open] {
  display: flex;
}

.dialog::backdrop {
  background: var(--color-scrim);
}

.wide {
  width: 1040px;
}

.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: var(--gap) var(--gap) 0 20px;
  overflow-wrap: anywhere;
}

.body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--margin);
  padding: var(--gap) 20px 20px;
  overflow-y: auto;
  outline-offset: -4px;
}
