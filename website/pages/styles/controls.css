/* The app's buttons, rows, notices and sound tiles. */

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap);
  margin-top: 1.5rem;

  &.stacked {
    flex-direction: column;
  }
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 18px;
  border: 1.5px solid var(--color-accent);
  border-radius: var(--radius);
  background: var(--color-background);
  color: var(--color-accent);
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;

  svg {
    width: 20px;
    height: 20px;
  }

  &:hover {
    background: var(--color-accent-tint);
  }

  &.primary {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }

  &.primary:hover {
    background: var(--color-accent-strong);
  }
}

:is(a, button, summary):active {
  opacity: 0.7;
}

.avatar {
  --size: 64px;
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size);
  height: var(--size);
  border-radius: var(--radius-large);
  background: var(--color-accent-tint);
  font-size: calc(var(--size) * 0.55);
  line-height: 1;

  svg {
    width: 0.8em;
    height: 0.8em;
  }

  &.warning {
    background: var(--color-warning-tint);
    color: var(--color-warning-text);
  }
}

.rows {
  margin-top: var(--gap);
  border-radius: var(--radius);
  background: var(--color-surface);
  text-align: start;

  li {
    display: flex;
    align-items: center;
    gap: var(--margin);
    padding: var(--margin);
  }

  li + li {
    border-top: 1px solid var(--color-line);
  }

  svg {
    color: var(--color-accent);
  }
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--gap);
  margin-top: var(--margin);
  padding: var(--margin);
  border-radius: var(--radius);
  background: var(--color-warning-tint);
  color: var(--color-warning-text);
  text-align: start;
}

/* It stays in the page while empty, so that screen readers announce its text. */
.toast:not(:empty) {
  position: fixed;
  inset: auto var(--margin) var(--margin);
  max-width: max-content;
  margin-inline: auto;
  padding: var(--margin);
  border-radius: var(--radius);
  background: var(--color-danger);
  color: var(--color-on-danger);
}

.tiles {
  --tile-height: clamp(112px, 15vw, 132px);
  /* In rem, so that larger text gives fewer across. */
  --tile-width: clamp(5.5rem, 14vw, 7.5rem);
  display: grid;
  grid-template-columns: repeat(
    auto-fill,
    minmax(min(var(--tile-width), 100%), 1fr)
  );
  gap: var(--gap);
  margin-top: 1.5rem;
}

.tile {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 6px;
  width: 100%;
  height: 100%;
  min-height: var(--tile-height);
  padding: var(--gap) 6px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-large);
  background: var(--fill);
  color: var(--ink);
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;

  &[aria-pressed="true"]::after {
    content: "";
    position: absolute;
    inset: auto 0 0;
    height: 6px;
    background: currentColor;
    transform-origin: left;
    animation: progress var(--length) linear;
  }
}

.tile-emoji {
  font-size: clamp(2.25rem, 5vw, 3rem);
  line-height: 1.15;
}

.tile-label {
  font-weight: 700;
  line-height: 1.15;
}

@media (prefers-reduced-motion: no-preference) {
  [aria-pressed="true"] .tile-emoji {
    animation: ring 0.5s ease-in-out;
  }
}

@keyframes ring {
  30% {
    transform: scale(1.3) rotate(-12deg);
  }

  65% {
    transform: scale(1.15) rotate(9deg);
  }
}

@keyframes progress {
  from {
    transform: scaleX(0);
  }
}
