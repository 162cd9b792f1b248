/* A standing customer uses a tablet at arm's length. */
@media (min-width: 700px) and (min-height: 700px) {
  .station {
    zoom: 1.25;
  }
}

@media (min-width: 760px) and (min-height: 1000px) {
  .station {
    zoom: 1.5;
  }
}

.chips {
  margin-top: -10px;
}

.ticket,
.note {
  text-align: center;
}

.caption,
.note {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.caption {
  font-weight: 800;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.code {
  color: var(--brand);
  font-size: 22vw;
  font-weight: 900;
  letter-spacing: -0.04em;
  line-height: 1.15;
  white-space: nowrap;
}

@media (min-width: 520px) {
  .code {
    font-size: 7.25rem;
  }
}

.position {
  font-size: 1.25rem;
  font-weight: 800;
}

.countdown {
  height: 4px;
  border-radius: 2px;
  background: var(--brand-muted);
  transform-origin: left;
  animation: countdown linear forwards;
}

@keyframes countdown {
  to {
    transform: scaleX(0);
  }
}
