.stage {
  position: relative;
}

.count:not(:empty) {
  position: absolute;
  inset: 0;
  color: var(--color-accent);
  font-size: 4rem;
  font-weight: 700;
  line-height: 96px;
  text-align: center;
}

.stage:has(.count:not(:empty)) .levels {
  visibility: hidden;
}

.levels {
  display: block;
  width: 100%;
  height: 96px;
}

.clock {
  font-size: 2.5rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 1;
  text-align: center;
}

button.stop {
  min-height: 54px;
  font-size: var(--text-body);
}

.stop svg {
  fill: currentColor;
}

.note {
  color: var(--color-muted);
  font-size: var(--text-caption);
  text-align: center;
}
