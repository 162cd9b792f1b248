.notice {
  display: grid;
  align-content: center;
  justify-items: center;
  gap: 1em;
  min-height: 100vh;
  padding: 1em 1.5em;
  font-size: calc(8px + 2.4vmin);
  text-align: center;
}

.icon {
  width: 3.2em;
  height: 3.2em;
  color: var(--brand);
}

.title {
  font-size: 1.7em;
  font-weight: 900;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

.text {
  color: var(--text-secondary);
}

.code {
  padding: 0.15em 0.4em;
  border-radius: 0.25em;
  background: var(--header-gradient);
  color: var(--on-header);
  font-size: 11vmin;
  font-weight: 900;
  letter-spacing: 0.04em;
  white-space: nowrap;
}

.steps {
  margin: 0;
  padding-left: 1.4em;
  line-height: 1.6;
  text-align: left;
}
