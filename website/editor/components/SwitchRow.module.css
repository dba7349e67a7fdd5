.switch {
  flex: none;
  width: 42px;
  height: 26px;
  margin: 0 9px 0 0;
  border-radius: 13px;
  background: radial-gradient(
      circle,
      var(--color-on-accent) 9.5px,
      transparent 10.5px
    )
    0 / 26px no-repeat var(--color-outline);
  appearance: none;
  cursor: pointer;
  transition: background 0.12s;
}

.switch:checked {
  background-color: var(--color-accent);
  background-position: 100%;
}

@media (forced-colors: active) {
  .switch {
    appearance: auto;
  }
}
