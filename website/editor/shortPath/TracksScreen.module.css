/* One grid places the header and the four parts of .main, in their order. */
.screen {
  display: grid;
  grid-row: span 2;
  grid-template:
    "header" auto
    "toolbar" auto
    "timeline" minmax(0, 1fr)
    "transport" auto
    "side" auto / minmax(0, 1fr);
}

.screen > header {
  grid-area: header;
}

.main {
  display: contents;
}

.main > :first-child {
  grid-area: toolbar;
}

.main > section {
  grid-area: timeline;
}

.main > section + div {
  grid-area: transport;
}

.main > aside {
  grid-area: side;
}

@media (width < 500px), (height >= 500px) {
  .screen[data-panel] {
    grid-template-rows: auto auto minmax(0, 1fr) auto 42%;
  }

  .screen[data-panel] .main > :first-child {
    display: none;
  }

  /* These panels are where the work is, so the timeline makes way. */
  .screen:is(
    [data-panel="remix"],
    [data-panel="sounds"],
    [data-panel="board"]
  ) {
    grid-template-rows: auto auto auto auto minmax(0, 1fr);
    --timeline-parts: none;
  }
}

/* The on-screen keyboard leaves room only for the field being typed in. */
@media (width < 500px) and (height < 560px) {
  .screen:has(aside input:not([type]):focus) {
    grid-template-rows: auto auto auto auto minmax(0, 1fr);
  }

  .main:has(aside input:not([type]):focus) > :not(aside) {
    display: none;
  }
}

@media (width >= 500px) and (height < 500px) {
  .screen {
    grid-template:
      "header header toolbar toolbar" auto
      "transport timeline timeline side" minmax(0, 1fr)
      / 56px auto minmax(0, 1fr) auto;
  }

  .screen[data-panel] .main > aside {
    width: min(50vw, 380px);
  }
}
