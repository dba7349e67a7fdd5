.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 7px;
  min-width: var(--control);
  min-height: var(--control);
  padding: 0 14px;
  border: 1px solid transparent;
  border-radius: var(--radius);
  font-size: var(--text-caption);
  font-weight: 700;
  transition: background-color 0.1s;
}

/* The note describes the button, and is no part of its name. */
.button [data-note]::after {
  content: attr(data-note);
  display: block;
  margin-top: -3px;
  font-size: var(--text-small);
  font-variant-numeric: tabular-nums;
  font-weight: 400;
  line-height: 1.1;
}

.primary {
  background: var(--color-accent);
  color: var(--color-on-accent);
  --hover: var(--color-accent-strong);
}

.outline {
  border-color: var(--color-outline);
  background: var(--color-background);
  --hover: var(--color-surface);
}

.quiet {
  --hover: color-mix(in srgb, currentColor 10%, transparent);
}

.light {
  background: var(--color-on-header);
  color: var(--color-header);
  --hover: var(--color-on-header-muted);
}

.button[aria-pressed="true"] {
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
  color: var(--color-accent);
  --hover: var(--color-accent-tint);
}

@media (hover: hover) {
  .button:enabled:hover {
    background: var(--hover);
  }
}

.never {
  padding: 0;
}

@media (width < 1180px) {
  .wide {
    padding: 0;
  }

  .wide span {
    display: none;
  }
}
