/* The app's look for web pages: its font, its tokens and a few defaults. */

@import "@fontsource-variable/figtree/wght.css";

:root {
  @tokens;
  /* Emoji fonts come before the generic one, which on Linux has outline faces. */
  --font:
    "Figtree Variable", Arial, Roboto, "Apple Color Emoji", "Segoe UI Emoji",
    "Noto Color Emoji", sans-serif;
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font: var(--text-body) / 1.4 var(--font);
  text-size-adjust: 100%;
}

button,
input,
select,
textarea {
  font: inherit;
}

[hidden] {
  display: none !important;
}
