.meter {
  display: grid;
  flex: 1 1 0;
  gap: 3px;
  min-width: 6.25rem;
  max-width: 190px;
}

.bars {
  display: grid;
  gap: 2px;
}

.bars i {
  height: 7px;
  background: linear-gradient(
    to right,
    var(--color-accent-soft) 70%,
    var(--swatch-yellow) 70% 90%,
    var(--color-warning-text) 90%
  );
}

/* A cover that draws back, since scaling it needs no repaint. */
.bars i::before {
  content: "";
  display: block;
  height: 100%;
  background: var(--color-line);
  opacity: 0.92;
  scale: calc(1 - var(--level, 0)) 1;
  transform-origin: right;
  will-change: scale;
}

/* Where both do not fit, the loudness wraps out of sight. */
.readout {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 var(--gap);
  height: 24px;
  overflow: clip;
  color: var(--color-muted);
  font-size: var(--text-small);
  font-variant-numeric: tabular-nums;
  line-height: 24px;
  white-space: nowrap;
}

.clipping {
  display: flex;
  align-items: center;
  gap: 5px;
  height: 24px;
  padding: 0;
  color: var(--color-secondary);
  font-weight: 600;
  outline-offset: -2px;
}

.clipping::before {
  content: "";
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--swatch-yellow);
}

@container transport (width < 540px) {
  .meter {
    flex-basis: 100%;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    order: -1;
    gap: var(--gap);
    max-width: none;
  }

  .bars {
    gap: 1px;
  }

  .bars i {
    height: 3px;
  }
}
