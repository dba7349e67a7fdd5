/* The home page's sections. */

.hero {
  --focus: var(--color-on-header);
  overflow: hidden;
  background: linear-gradient(var(--color-header), var(--color-header-bottom));
  color: var(--color-on-header);

  .wrap {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    justify-items: center;
    gap: 2.5rem;
    padding-block: 2rem;
  }

  h1 {
    font-size: clamp(2.125rem, 6vw, 3.75rem);
    font-weight: 800;
    line-height: 1.05;
    letter-spacing: -0.03em;
  }

  p {
    max-width: 32rem;
    margin-top: 1.25rem;
    font-size: clamp(var(--text-title), 2vw, 1.25rem);
  }

  h2 {
    margin-top: 2rem;
    font-size: var(--text-title);
  }

  .caption {
    margin-top: var(--margin);
    color: var(--color-on-header-muted);
    font-size: var(--text-caption);
  }

  .button,
  .button:hover {
    border-color: var(--color-on-header);
    background: none;
    color: var(--color-on-header);
  }

  .button:hover {
    background: var(--color-header-top);
  }

  .button.primary {
    background: var(--color-on-header);
    color: var(--color-header);
  }

  .button.primary:hover {
    background: var(--color-on-header-muted);
  }

  @media (width < 480px) {
    .button {
      flex: 1 1 auto;
    }
  }

  @media (width >= 800px) {
    .wrap {
      grid-template-columns: 1fr 370px;
      align-items: center;
      justify-items: start;
      padding-block: 3rem;
    }
  }
}

.limits {
  display: grid;
  gap: 6px;
  margin-top: var(--gap);

  li {
    display: flex;
    gap: var(--gap);
  }

  svg {
    width: 1.25em;
    height: 1.5em;
  }
}

/* A board that plays. */
.hero .phone {
  --focus: var(--color-text);
  width: min(370px, 100%);
  overflow: hidden;
  border: 8px solid var(--color-shade);
  border-radius: 34px;
  outline: 1px solid var(--color-outline);
  background: var(--color-background);

  p {
    display: flex;
    align-items: center;
    gap: var(--gap);
    margin: 0;
    padding: var(--margin);
  }

  .phone-title {
    background: var(--color-header);
    font-size: var(--text-title);
    font-weight: 700;
  }

  .phone-foot {
    border-top: 1px solid var(--color-line);
    background: var(--color-surface);
    color: var(--color-text);
    font-size: var(--text-body);
  }
}

.window {
  width: 100%;
  height: auto;
  border: 1px solid var(--color-line);
  border-radius: var(--radius);
}

.tinted {
  background: var(--color-surface);
}

.samples {
  --tile-height: 112px;
  --tile-width: 4.75rem;
  /* Holds the tiles' place, so that the page does not jump when they arrive. */
  min-height: calc(3 * var(--tile-height) + 2 * var(--gap));
  margin: 12px;

  @media (width >= 440px) {
    --tile-width: 5.5rem;
  }
}

.tinted .chips a {
  border: 1px solid var(--color-line);
  background: var(--color-background);
}

.points,
.columns,
.split {
  display: grid;
  gap: 1.5rem 2rem;
}

.points,
.columns {
  margin-top: 1.75rem;
}

.points li {
  display: grid;
  grid-template-columns: auto 1fr;
  align-content: start;
  gap: 2px var(--margin);

  svg {
    grid-row: span 2;
    width: var(--touch-target);
    height: var(--touch-target);
    padding: var(--gap);
    border-radius: var(--radius);
    background: var(--color-accent-tint);
    color: var(--color-accent);
  }

  p {
    color: var(--color-secondary);
  }
}

.columns .rows {
  svg {
    color: var(--color-muted);
  }

  &.safe {
    background: var(--color-accent-tint);
  }

  &.safe li {
    border-color: var(--color-background);
  }

  &.safe svg {
    color: var(--color-accent);
  }
}

@media (width >= 800px) {
  .points {
    grid-template-columns: repeat(3, 1fr);

    li {
      grid-template-columns: 1fr;
    }

    h3 {
      margin-top: var(--gap);
    }
  }

  .columns {
    grid-template-columns: repeat(3, 1fr);
    column-gap: var(--margin);
  }

  .split {
    grid-template-columns: 2fr 3fr;
    align-items: center;
  }
}

.limits a {
  color: inherit;
  font-weight: 700;
}
