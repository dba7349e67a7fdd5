.sound {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  min-width: 0;
  padding: 0 var(--gap) 0 8px;
  border-radius: var(--radius);
  outline-offset: -2px;
}

.sound b {
  flex: none;
  width: 38px;
  border-radius: var(--radius);
  background: var(--swatch);
  font-size: 20px;
  line-height: 38px;
}

.sound svg {
  color: var(--color-accent);
  fill: currentColor;
}
