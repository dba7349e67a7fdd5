.surprise {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--gap);
  padding: var(--gap);
  font-size: var(--text-caption);
}

.surprise small {
  color: var(--color-muted);
  font-size: var(--text-small);
}

.picture {
  display: block;
  width: 100%;
  height: 40px;
  color: var(--color-accent-soft);
}
