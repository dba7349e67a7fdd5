/* The pieces that panels and dialogs are laid out from. */

.body {
  display: grid;
  flex: 1 0 auto;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--gap);
  padding: var(--margin);
}

.heading {
  display: flex;
  align-items: center;
  gap: 6px;
}

.heading > :first-child {
  flex: 1;
  min-width: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.note {
  color: var(--color-muted);
  font-size: var(--text-caption);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.buttons > button {
  flex: 1 1 auto;
  max-width: 100%;
  padding: 0 8px;
}

button.danger {
  color: var(--color-danger-text);
}

.card {
  padding: 4px 6px 4px var(--margin);
  border-radius: var(--radius);
  background: var(--color-surface);
}

.rows {
  border-radius: var(--radius);
  background: var(--color-surface);
}

.rows > li + li {
  border-top: 1px solid var(--color-line);
}

.row {
  display: flex;
  align-items: center;
  gap: 6px;
  padding-right: 6px;
}

.rowText {
  display: grid;
  flex: 1;
  align-content: center;
  min-width: 0;
  min-height: 52px;
  padding: 6px 0 6px var(--margin);
  border-radius: var(--radius);
  line-height: 1.25;
  text-align: left;
  outline-offset: -2px;
  overflow-wrap: anywhere;
}

.rowText strong {
  font-weight: 600;
}

.rowText small {
  color: var(--color-muted);
  font-size: var(--text-small);
}

.footer {
  position: sticky;
  bottom: 0;
  z-index: 1;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  padding: 8px var(--margin);
  border-top: 1px solid var(--color-line);
  background: var(--color-background);
}

@media (width < 900px) {
  .body {
    padding-top: var(--gap);
  }
}

@media (height < 500px) {
  .footer {
    position: var(--low-footer, static);
  }
}
