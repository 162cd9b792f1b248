/* Every size is in em, and the screen is at least 80em by 45em, or 45em by 80em in portrait. */
.panel {
  display: grid;
  grid-template:
    'header side' auto
    'stage side' minmax(0, 1fr)
    'footer side' 10.8em
    / minmax(0, 2fr) minmax(0, 1fr);
  gap: 1.25em 1.5em;
  height: 100vh;
  padding: 2em;
  overflow: hidden;
  font-size: 1.25vw;
}

@media (min-aspect-ratio: 16/9) {
  .panel {
    font-size: 2.222vh;
  }
}

.header {
  --initial-background: var(--white);
  --initial-color: var(--page);

  display: flex;
  grid-area: header;
  align-items: center;
  font-size: 1.25em;
}

.businessName {
  display: -webkit-box;
  flex: 1;
  margin: 0 0.6em;
  overflow: hidden;
  font-size: 1.35em;
  font-weight: 900;
  letter-spacing: -0.02em;
  line-height: 1.15;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.clock {
  font-size: 2.1em;
  font-weight: 900;
  letter-spacing: -0.03em;
}

.stage {
  display: flex;
  flex-direction: column;
  grid-area: stage;
}

.alert {
  display: flex;
  align-items: center;
  justify-content: center;
  margin-top: 0.5em;
  padding: 0.25em 1em;
  border-radius: 0.7em;
  font-size: 1.4em;
  font-weight: 700;
}

.alert svg {
  margin-right: 0.5em;
}

.side {
  display: grid;
  grid-area: side;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  gap: 1.25em;
}

.footer {
  display: grid;
  grid-area: footer;
  grid-template-columns: minmax(0, 9fr) minmax(0, 10fr);
  gap: 1.25em;
}

@media (orientation: portrait) {
  .panel {
    grid-template:
      'header' auto
      'stage' minmax(0, 1fr)
      'side' 25em
      'footer' minmax(10.8em, auto)
      / minmax(0, 1fr);
    font-size: 2.222vw;
  }

  .side {
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
  }

  .footer {
    grid-template-columns: minmax(0, 9fr) minmax(0, 11fr);
  }
}

@media (orientation: portrait) and (min-aspect-ratio: 9/16) {
  .panel {
    font-size: 1.3vh;
  }
}
