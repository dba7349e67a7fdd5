.label {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 var(--gap) 0 var(--margin);
  border: solid var(--color-line);
  border-width: 0 1px 1px 0;
  background: var(--color-surface);
  color: var(--color-accent);
  font-size: var(--text-caption);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.label span {
  margin-left: auto;
  font-weight: 700;
}

.lane {
  position: relative;
  overflow: clip;
  border-bottom: 1px solid var(--color-line);
  background: var(--color-surface);
  touch-action: none;
}

.sound {
  position: absolute;
  inset: 2px auto 2px var(--left);
  width: var(--width);
  border-radius: 6px;
  background: var(--color-accent);
  cursor: grab;
}

.wave {
  position: absolute;
  top: 4px;
  width: 100%;
  height: calc(100% - 8px);
  pointer-events: none;
}

/* It dims only if the new sound keeps it waiting. */
.lane[aria-busy="true"] .wave {
  opacity: 0.4;
  transition: opacity 0.2s 0.25s;
}

.handle {
  position: absolute;
  inset: 0 auto 0 var(--left);
  width: var(--control);
  border-radius: 6px;
  translate: -50%;
  cursor: ew-resize;
  outline-offset: -2px;
}

.handle::before {
  content: "";
  position: absolute;
  inset: 2px auto 2px calc(50% - 5px);
  width: 10px;
  border-radius: 5px;
  background: linear-gradient(var(--color-on-accent) 0 0) center / 2px 14px
    no-repeat var(--color-accent-strong);
}

.start {
  translate: -60%;
}

.end {
  translate: -40%;
}

@media (width < 900px) {
  .label {
    flex-direction: column;
    justify-content: center;
    gap: 0;
    padding: 0;
    font-size: 11px;
    letter-spacing: -0.03em;
  }

  .label strong {
    display: none;
  }

  .label span {
    margin: 0;
  }
}
