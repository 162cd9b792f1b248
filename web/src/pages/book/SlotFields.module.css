.services,
.days,
.times {
  display: grid;
  gap: 8px;
}

.services {
  grid-template-columns: minmax(0, 1fr);
}

.service {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 8px;
  width: 100%;
  padding: 4px 6px;
  font-size: 0.9375rem;
  text-align: left;
}

.service small,
.day small {
  display: block;
  font-size: 0.75rem;
  font-weight: 600;
}

/* The strip runs to the card's edges, so a cut-off day shows that it scrolls. */
.days {
  grid-auto-columns: 3.5rem;
  grid-auto-flow: column;
  margin: -4px -20px;
  padding: 4px 20px;
  overflow-x: auto;
}

.day strong {
  display: block;
  font-size: 1.25rem;
  font-weight: 900;
  line-height: 1.15;
}

.times {
  grid-template-columns: repeat(auto-fill, minmax(4rem, 1fr));
}

.skeleton {
  height: 11rem;
  border-radius: 12px;
  background: var(--inset);
  animation: pulse 0.8s infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
