.tile {
  position: relative;
  display: grid;
  place-content: center;
  height: 100%;
  min-height: 96px;
  padding: 6px;
  border-radius: var(--radius-large);
  background: var(--swatch);
  color: var(--on-swatch);
  font-size: var(--text-caption);
  line-height: 1.15;
  text-align: center;
  overflow-wrap: anywhere;
}

.tile span {
  font-size: 36px;
  line-height: 1.3;
}

.tile svg {
  position: absolute;
  top: 8px;
  left: 8px;
}
