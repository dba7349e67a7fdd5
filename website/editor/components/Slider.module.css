.row {
  display: grid;
  grid-template-columns: 5.25rem minmax(0, 1fr) 4.75rem;
  align-items: center;
  gap: 6px;
  font-size: var(--text-caption);
}

.slider {
  --track: linear-gradient(
    to right,
    var(--color-line) var(--from),
    var(--color-accent) var(--from) var(--to),
    var(--color-line) var(--to)
  );
  --thumb: 18px;
  width: 100%;
  min-width: 0;
  height: var(--slider-height, var(--control));
  margin: 0;
  border-radius: var(--radius);
  background: var(--track) center / calc(100% - var(--thumb)) 4px no-repeat;
  appearance: none;
  cursor: pointer;
  outline-offset: -2px;
  touch-action: pan-y;
}

.slider::-webkit-slider-thumb {
  width: var(--thumb);
  height: var(--thumb);
  border: 2px solid var(--color-accent);
  border-radius: 50%;
  background: var(--color-background);
  appearance: none;
}

.slider::-moz-range-thumb {
  box-sizing: border-box;
  width: var(--thumb);
  height: var(--thumb);
  border: 2px solid var(--color-accent);
  border-radius: 50%;
  background: var(--color-background);
}

.value {
  width: 100%;
  height: var(--control);
  padding: 0 6px;
  border: 0;
  border-radius: 6px;
  background: none;
  color: var(--color-secondary);
  font-variant-numeric: tabular-nums;
  text-align: right;
  outline-offset: -2px;
}

.value:hover {
  background: var(--color-line);
}

@media (pointer: coarse) {
  .row {
    grid-template-columns: 5.25rem minmax(0, 1fr) 5.25rem;
  }

  .slider {
    --thumb: 24px;
  }

  /* iOS zooms the page in on any field with smaller text. */
  .value {
    padding: 0 8px 0 0;
    font-size: var(--text-body);
  }
}
