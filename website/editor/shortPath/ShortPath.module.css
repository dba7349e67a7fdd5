.path {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
}

.steps {
  display: flex;
  align-items: center;
  border-bottom: 1px solid var(--color-line);
}

.steps [aria-current] {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 48px;
  border: solid transparent;
  border-width: 3px 0;
  color: var(--color-muted);
  font-size: var(--text-caption);
  font-weight: 700;
  outline-offset: -4px;
}

.steps b {
  width: 1.6em;
  border-radius: 50%;
  background: var(--color-surface);
  font-size: var(--text-small);
  line-height: 1.6em;
}

.steps [aria-current="step"] {
  border-bottom-color: currentColor;
  color: var(--color-accent);
}

.steps [aria-current="step"] b {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.steps > :last-child {
  border-left-color: var(--color-line);
  border-radius: 0;
  color: var(--color-secondary);
}

.step,
.form {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
}

.step {
  --low-footer: sticky;
  overflow: hidden auto;
  overscroll-behavior: contain;
  scroll-padding-bottom: 70px;
}

.footer {
  composes: footer from "../panels/panel.module.css";
  padding-bottom: max(8px, env(safe-area-inset-bottom));
}

.part {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
}

.picture {
  flex: 1 1 0;
  min-width: 0;
  min-height: 80px;
}

.picker {
  --heads: 0px;
  --ruler: 0px;
  --export: 0px;
  display: flex;
  flex-direction: column;
  user-select: none;
  -webkit-user-select: none;
}

.caption {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  padding: var(--gap) var(--margin) 4px;
  font-variant-numeric: tabular-nums;
}

.caption h2 {
  font-size: var(--text-body);
}

.strip {
  position: relative;
  height: clamp(56px, 18dvh, 160px);
  margin: var(--gap) var(--margin);
  overflow: clip;
  border-radius: var(--radius);
  background: var(--color-surface);
  touch-action: none;
}

.strip canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

.strip [role="slider"] {
  z-index: 5;
}

.frame {
  position: absolute;
  inset: 2px auto 2px var(--left);
  width: var(--width);
  border: 2px solid var(--color-accent-strong);
  cursor: grab;
}

.done {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 20px;
  padding: var(--margin) 20px;
  text-align: center;
  overflow-wrap: anywhere;
}

.done button {
  flex: none;
  width: 132px;
  height: 120px;
}

.done p {
  margin-top: 6px;
  color: var(--color-secondary);
}

/* On its side, the steps stand at the left and the picture beside the waveform. */
@media (width >= 500px) and (height < 500px) {
  .path {
    grid-template: minmax(0, 1fr) / auto minmax(0, 1fr);
  }

  .steps {
    flex-direction: column;
    align-items: stretch;
    border-right: 1px solid var(--color-line);
    border-bottom: 0;
  }

  .steps [aria-current] {
    justify-content: start;
    min-height: 0;
    padding: 0 var(--margin);
    border-width: 0 3px 0 0;
  }

  .steps [aria-current="step"] {
    border-color: currentColor;
  }

  .steps > :last-child {
    flex: 1;
    border-color: var(--color-line) transparent transparent;
  }

  .part,
  .done {
    flex-direction: row;
    text-align: left;
  }

  .picture {
    width: 0;
    contain: size;
  }

  .picker {
    flex: 2 1 0;
    justify-content: center;
    min-width: 0;
  }

  .caption {
    padding-block: 2px 0;
  }

  .strip {
    margin-block: 4px;
  }

  .step .footer {
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    padding-block: 4px;
  }
}
