/* Text, the header and footer, and the layouts that pages share. */

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
  margin: 0;
  padding: 0;
}

ul,
ol {
  list-style: none;
}

h1,
h2 {
  line-height: 1.15;
  letter-spacing: -0.015em;
  text-wrap: balance;
}

h1 {
  font-size: clamp(2rem, 5vw, 2.5rem);
}

h2 {
  font-size: clamp(var(--text-display), 4vw, 2rem);
}

h3 {
  font-size: var(--text-title);
}

a {
  color: var(--color-accent);
}

svg {
  flex: none;
}

:focus-visible {
  outline: 3px solid var(--focus, var(--color-text));
  outline-offset: 2px;
}

.lede {
  max-width: var(--page-width);
  margin-top: var(--gap);
  color: var(--color-secondary);
  font-size: var(--text-title);
}

.muted {
  color: var(--color-muted);
}

.wrap {
  width: 100%;
  max-width: calc(var(--site-width) + 2 * var(--margin));
  margin-inline: auto;
  padding-inline: var(--margin);
}

.band {
  padding-block: clamp(2rem, 6vw, 4rem);
}

.band + .band {
  padding-top: var(--margin);
}

.masthead,
.footer {
  .wrap {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    padding-block: 6px;
  }

  nav {
    display: flex;
    flex-wrap: wrap;
    margin-inline: calc(-1 * var(--gap));
  }

  a {
    display: flex;
    align-items: center;
    min-height: var(--touch-target);
    color: inherit;
    text-underline-offset: 6px;
    text-decoration-thickness: 2px;
  }

  nav a {
    padding-inline: var(--gap);
  }
}

.masthead {
  --focus: var(--color-on-header);
  background: var(--color-header);
  color: var(--color-on-header);

  a:not(:hover, [aria-current]),
  .brand {
    text-decoration-line: none;
  }

  .brand {
    gap: var(--gap);
    font-size: var(--text-title);
    font-weight: 700;
  }

  @media (width < 440px) {
    .brand {
      font-size: var(--text-body);
    }

    img {
      display: none;
    }
  }

  @media (width < 360px) {
    nav {
      font-size: var(--text-caption);
    }

    nav a {
      padding-inline: 7px;
    }
  }
}

.footer {
  border-top: 1px solid var(--color-line);
  background: var(--color-surface);
  color: var(--color-secondary);
  font-size: var(--text-caption);

  a:not(:hover) {
    text-decoration-line: none;
  }
}

/* A page with one thing to say. */
.message {
  max-width: 460px;
  text-align: center;

  .avatar {
    --size: 96px;
    margin: 0 auto var(--margin);
  }
}

.prose {
  > * {
    max-width: var(--page-width);
  }

  h2 {
    margin-top: 2rem;
    font-size: var(--text-title);
  }

  p {
    margin-top: var(--gap);
  }
}
