.field {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 3px;
  min-width: 0;
}

.field label {
  color: var(--color-secondary);
  font-size: var(--text-caption);
  font-weight: 600;
}

.field :is(input, select) {
  width: 100%;
  min-height: var(--control);
  padding: 0 var(--gap);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius);
  background: var(--color-background);
  color: inherit;
  outline-offset: -1px;
}

.field input[aria-invalid="true"] {
  border-color: var(--color-danger);
}

.field p {
  color: var(--color-danger-text);
  font-size: var(--text-caption);
}
