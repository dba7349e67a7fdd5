.welcome {
  display: grid;
  grid-template-columns: minmax(0, 440px);
  place-content: safe center;
  gap: var(--margin);
  height: 100%;
  padding: 20px var(--margin);
  overflow-y: auto;
  color: var(--color-secondary);
  text-align: center;
}

.welcome h2 {
  margin-top: var(--gap);
  color: var(--color-text);
  font-size: var(--text-display);
  line-height: 1.15;
}

.picture {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 84px;
}

.bars {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-between;
  min-width: 0;
  height: 100%;
  margin-right: var(--gap);
}

.bars i {
  width: 1.8%;
  height: calc(var(--height) * 11%);
  border-radius: 3px;
  background: var(--color-accent-soft);
}

.picture b {
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  border-radius: var(--radius-large);
  background: var(--swatch);
  font-size: 32px;
  rotate: -4deg;
}

.picture b:nth-of-type(2) {
  rotate: 4deg;
}

.actions {
  display: flex;
  gap: var(--gap);
}

.welcome .actions button {
  flex: 1;
  min-height: 54px;
  font-size: var(--text-body);
}

.ways {
  border-radius: var(--radius);
  background: var(--color-surface);
}

.ways li + li {
  border-top: 1px solid var(--color-line);
}

.ways button {
  display: flex;
  align-items: center;
  gap: var(--margin);
  width: 100%;
  padding: var(--gap) var(--margin);
  border-radius: var(--radius);
  font-size: var(--text-caption);
  text-align: left;
  overflow-wrap: anywhere;
}

.ways svg:first-child {
  color: var(--color-accent);
}

.ways span {
  flex: 1;
}

.ways strong {
  display: block;
  color: var(--color-text);
  font-size: var(--text-body);
}

.drop {
  color: var(--color-muted);
  font-size: var(--text-caption);
}

@media (hover: none) {
  .drop {
    display: none;
  }
}

@media (width < 900px) {
  .compact {
    padding: var(--gap) var(--margin);
  }

  .compact > :not(.actions) {
    display: none;
  }

  .compact .actions button {
    min-height: var(--control);
  }
}

@media (height < 500px) {
  .welcome {
    gap: var(--gap);
    padding-top: 0;
  }

  .picture {
    display: none;
  }
}
