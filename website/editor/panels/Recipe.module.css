.recipe {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  padding: var(--gap) var(--margin) var(--margin);
  border-radius: var(--radius);
  background: var(--color-surface);
}

.recipe small {
  margin-left: 4px;
  color: var(--color-muted);
  font-size: var(--text-small);
  font-weight: 400;
}

.recipe > :last-child {
  margin-top: 6px;
}

.picture {
  margin-bottom: 4px;
  height: 48px;
  color: var(--color-accent-soft);
}

.wave {
  width: 100%;
  height: 100%;
}
