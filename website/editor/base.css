/* What the editor's parts have in common, on top of the theme. */

:root {
  --text-small: 0.75rem;
  --control: var(--touch-target);
  accent-color: var(--color-accent);
  -webkit-tap-highlight-color: transparent;
}

@media (pointer: fine) and (width >= 900px) {
  :root {
    --control: 38px;
  }
}

body {
  overscroll-behavior: none;
}

h1,
h2,
h3,
p,
ul,
dl,
dd {
  margin: 0;
  padding: 0;
}

h2 {
  font-size: var(--text-title);
}

h3 {
  font-size: var(--text-body);
}

ul {
  list-style: none;
}

svg {
  flex: none;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.4;
  cursor: default;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

:focus-visible {
  outline: 2px solid var(--focus, var(--color-text));
  outline-offset: 2px;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
    animation: none !important;
  }
}

@media (width < 360px) {
  :root {
    --control: 38px;
  }
}
