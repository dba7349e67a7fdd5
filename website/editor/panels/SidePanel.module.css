.side {
  display: flex;
  flex-direction: column;
  min-height: 0;
  border-left: 1px solid var(--color-line);
}

.bar {
  display: flex;
  flex: none;
  border-bottom: 1px solid var(--color-line);
}

.tabs {
  display: flex;
  flex: 1;
}

.tabs button {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 1px;
  min-height: 52px;
  border: solid transparent;
  border-width: 3px 0;
  color: var(--color-muted);
  font-size: var(--text-small);
  font-weight: 700;
  outline-offset: -4px;
}

.tabs button[aria-selected="true"] {
  border-bottom-color: currentColor;
  color: var(--color-accent);
}

.content {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  outline-offset: -2px;
  overflow: hidden auto;
  overscroll-behavior: contain;
  /* What takes the focus must not hide under a panel's footer. */
  scroll-padding-bottom: 130px;
  scrollbar-width: thin;
}

.offer {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--gap);
  padding: 6px var(--margin);
  background: var(--color-accent-tint);
  color: var(--color-accent-strong);
  font-size: var(--text-caption);
}

@media (width < 500px), (width < 900px) and (height >= 500px) {
  .side {
    flex-direction: column-reverse;
    border-top: 1px solid var(--color-line);
    border-left: 0;
  }

  .bar {
    padding-bottom: env(safe-area-inset-bottom);
    border-top: 1px solid var(--color-line);
    border-bottom: 0;
  }

  .tabs button[aria-selected="true"] {
    border-color: currentColor transparent transparent;
  }
}

/* On a phone's side the tabs are a column at the edge. */
@media (width >= 500px) and (height < 500px) {
  .side {
    flex-direction: row-reverse;
    border-top: 0;
    border-left: 1px solid var(--color-line);
  }

  .bar,
  .tabs {
    flex-direction: column;
  }

  .bar {
    width: 56px;
    border: 0;
  }

  .content {
    border-right: 1px solid var(--color-line);
  }

  .tabs button {
    gap: 0;
    min-height: 0;
    border-width: 0 3px;
    line-height: 1.2;
  }

  .tabs button[aria-selected="true"] {
    border-color: transparent transparent transparent currentColor;
  }

  .bar > button svg {
    rotate: -90deg;
  }
}
