/* The home page's sections. */

.hero {
  --focus: var(--color-on-header);
  overflow: hidden;
  background: linear-gradient(var(--color-header), var(--color-header-bottom));
  color: var(--color-on-header);

  .wrap {
    display: grid;
    justify-items: center;
    gap: 2.5rem;
    padding-top: 2rem;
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
      flex: 1 0 auto;
    }
  }

  @media (width >= 800px) {
    .wrap {
      grid-template-columns: 1fr auto;
      align-items: center;
      justify-items: start;
      padding-top: 3rem;
    }

    .hero-text {
      padding-bottom: 3rem;
    }
  }
}

/* It rises from the hero's lower edge. */
.phone {
  align-self: end;
  width: min(330px, 84vw);
  height: auto;
  border: solid var(--color-text);
  border-width: 10px 10px 0;
  border-radius: 36px 36px 0 0;
  outline: 1px solid var(--color-outline);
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

/* Holds the tiles' place, so that the page does not jump when they arrive. */
.samples:empty {
  height: calc(2 * var(--tile-height) + var(--gap));

  @media (width >= 700px) {
    height: var(--tile-height);
  }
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
    grid-template-columns: 1fr 1fr;
  }

  .split {
    grid-template-columns: 2fr 3fr;
    align-items: center;
  }
}
