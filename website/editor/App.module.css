.page {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  height: 100dvh;
  padding: 0 env(safe-area-inset-right) 0 env(safe-area-inset-left);
}

.main {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
}

.stage {
  position: relative;
  display: flex;
  flex-direction: column;
  min-height: 0;
}

/* Over the lowest tracks, which are the last to be used. */
.picture {
  position: absolute;
  right: var(--margin);
  bottom: 120px;
  z-index: 5;
  max-width: min(280px, 36%);
  max-height: 22%;
  border-radius: var(--radius);
}

/* A phone on its side has no room to stack them either. */
@media (width >= 900px), (width >= 500px) and (height < 500px) {
  .main[data-panel] {
    grid-template-columns: minmax(0, 1fr) clamp(300px, 36vw, 400px);
  }
}

@media (width < 500px), (width < 900px) and (height >= 500px) {
  .main[data-panel] {
    grid-template-rows: var(--stage, max(310px, 52%, 100% - 400px)) minmax(
        0,
        1fr
      );
  }

  /* These panels are where the work is, so the timeline makes way. */
  .main:is([data-panel="remix"], [data-panel="sounds"], [data-panel="board"]) {
    --stage: auto;
    --timeline-parts: none;
  }

  .picture {
    display: var(--timeline-parts, block);
  }

  .main:is([data-panel="remix"], [data-panel="sounds"], [data-panel="board"])
    ~ * {
    --notices-top: 184px;
  }

  .main[data-empty="true"] {
    --stage: auto;
  }
}

/* The on-screen keyboard leaves room only for the field being typed in. */
@media (width < 640px) and (height < 560px) {
  .main[data-panel]:has(aside input:not([type]):focus) {
    grid-template-rows: minmax(0, 1fr);
  }

  .main:has(aside input:not([type]):focus) .stage {
    display: none;
  }
}
