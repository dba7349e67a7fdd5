.picture {
  background: var(--color-shade);
  pointer-events: none;
}
