.hero {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  align-content: center;
  min-height: 0;
  padding: 0 2em;
  overflow: hidden;
  border-radius: 2em;
  background: var(--header-gradient);
  color: var(--on-header);
  text-align: center;
}

.caption,
.name {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.caption {
  font-size: 1.5em;
  font-weight: 800;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.code {
  font-size: 11.5em;
  font-weight: 900;
  letter-spacing: -0.04em;
  line-height: 1.04;
  white-space: nowrap;
}

.pulse {
  animation: pulse 0.5s ease-in-out 6 alternate;
}

.destination {
  display: flex;
  align-items: center;
  justify-content: center;
  font-size: calc(2.75em * var(--scale));
  line-height: 1.2;
  font-weight: 900;
  letter-spacing: -0.02em;
}

.name {
  flex-shrink: 0;
  max-width: 45%;
  font-size: 1.2em;
}

.arrow {
  width: 1em;
  height: 1em;
  margin: 0 0.4em;
}

.servicePoint {
  min-width: 0;
  padding: 0.2em 0.55em;
  border-radius: 0.45em;
  background: var(--on-header);
  color: var(--header-accent);
}

.welcome {
  font-size: 5em;
  font-weight: 900;
  letter-spacing: -0.03em;
}

.welcomeText {
  font-size: 1.8em;
  font-weight: 600;
}

@media (orientation: portrait) {
  .code {
    font-size: 10em;
  }
}

@keyframes pulse {
  to {
    transform: scale(1.06);
  }
}
