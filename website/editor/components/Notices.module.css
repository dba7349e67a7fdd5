.notices {
  position: fixed;
  /* Below the header and the toolbar, or the transport where that comes first. */
  top: calc(var(--notices-top, 112px) + env(safe-area-inset-top));
  left: 50%;
  z-index: 20;
  display: grid;
  gap: 6px;
  width: min(480px, 100vw - 2 * var(--gap));
  translate: -50%;
  pointer-events: none;
}

.notice {
  display: flex;
  align-items: center;
  gap: var(--gap);
  min-height: var(--touch-target);
  padding-left: var(--margin);
  border: 1px solid;
  border-radius: var(--radius);
  background: var(--color-accent-tint);
  color: var(--color-accent-strong);
  font-size: var(--text-caption);
}

.notice button {
  pointer-events: auto;
}

.faults {
  grid-row: 3;
  max-height: 35dvh;
  overflow-y: auto;
}

.fault {
  border-width: 1px 0 0;
  border-radius: 0;
  background: var(--color-warning-tint);
  color: var(--color-warning-text);
}

.fault .words {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: var(--margin);
}

.words {
  display: grid;
  flex: 1;
  justify-items: start;
  gap: 6px;
  padding: var(--gap) 0;
  overflow-wrap: anywhere;
}

/* Work that is over in a blink is never shown. */
.task {
  animation: appear 0s 0.2s backwards;
}

.task svg {
  animation: spin 1s linear infinite;
}

@keyframes appear {
  from {
    visibility: hidden;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (width >= 900px), (width >= 640px) and (height < 500px) {
  .notices {
    --stage: calc(100vw - clamp(300px, 36vw, 400px));
    top: auto;
    bottom: min(124px, 22dvh);
    left: calc(var(--stage) / 2);
    width: min(480px, var(--stage) - 2 * var(--gap));
  }
}
