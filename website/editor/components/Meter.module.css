.meter {
  display: grid;
  flex: 0 1 190px;
  gap: 3px;
  min-width: 0;
}

.bars {
  display: grid;
  gap: 2px;
}

.bars i {
  height: 7px;
  background: linear-gradient(
    to right,
    var(--color-primary-light) 70%,
    var(--swatch-yellow) 70% 90%,
    var(--color-danger) 90%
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

.readout {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 24px;
  color: var(--color-muted);
  font-size: var(--text-small);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.clipping {
  height: 24px;
  padding: 0 7px;
  border-radius: 6px;
  background: var(--color-danger);
  color: var(--color-white);
  font-weight: 700;
}

@media (width < 600px) {
  .meter {
    position: absolute;
    inset: 0 0 auto;
  }

  .bars {
    gap: 0;
  }

  .bars i {
    height: 3px;
  }

  .readout {
    position: absolute;
    right: 4px;
    bottom: 10px;
    z-index: 6;
  }

  .readout span {
    display: none;
  }
}
