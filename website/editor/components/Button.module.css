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

.primary {
  background: var(--color-primary);
  color: var(--color-white);
  --hover: var(--color-primary-dark);
}

.outline {
  border-color: var(--color-outline);
  background: var(--color-white);
  --hover: var(--color-surface);
}

.quiet {
  --hover: color-mix(in srgb, currentColor 10%, transparent);
}

.light {
  background: var(--color-white);
  color: var(--color-primary);
  --hover: var(--color-primary-tint);
}

.button[aria-pressed="true"] {
  border-color: var(--color-primary);
  background: var(--color-primary-tint);
  color: var(--color-primary);
  --hover: var(--color-primary-tint);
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
