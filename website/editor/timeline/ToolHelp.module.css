.hint,
.actions {
  display: var(--timeline-parts, flex);
  align-items: center;
  justify-content: center;
  background: var(--color-accent-tint);
  color: var(--color-accent-strong);
  font-size: var(--text-caption);
}

.rest {
  display: var(--timeline-parts, block);
}

.hint {
  padding: 5px var(--gap);
}

.actions {
  flex-wrap: wrap;
}

.actions strong {
  padding: 0 var(--gap);
  font-variant-numeric: tabular-nums;
  font-weight: 400;
}

@media (width < 600px) {
  .hint {
    font-size: var(--text-small);
  }

  .actions {
    justify-content: space-between;
  }

  .actions button {
    padding: 0 4px;
  }
}
