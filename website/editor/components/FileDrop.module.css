.target {
  position: fixed;
  inset: var(--gap);
  z-index: 30;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--gap);
  border: 3px dashed;
  border-radius: var(--radius-large);
  background: color-mix(in srgb, var(--color-accent-tint) 70%, transparent);
  color: var(--color-accent);
  font-size: var(--text-title);
  font-weight: 700;
  pointer-events: none;
}
