.groups {
  columns: 290px;
  column-gap: 36px;
}

.groups section {
  margin-bottom: var(--margin);
  break-inside: avoid;
}

.groups h3 {
  color: var(--color-accent);
}

.groups dl div {
  display: flex;
  justify-content: space-between;
  gap: var(--gap);
  padding: 3px 0;
  font-size: var(--text-caption);
}

.groups kbd {
  display: inline-block;
  min-width: 22px;
  margin-left: 3px;
  padding: 0 5px;
  border: 1px solid var(--color-line);
  border-radius: 5px;
  background: var(--color-surface);
  font: 600 var(--text-small) / 1.5 var(--font);
  text-align: center;
}
