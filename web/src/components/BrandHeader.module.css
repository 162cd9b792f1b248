.header {
  padding: calc(24px + env(safe-area-inset-top)) 0 64px;
  background: var(--header-gradient);
  color: var(--on-header);
}

.row {
  display: flex;
  align-items: center;
  max-width: 480px;
  margin: 0 auto;
  padding: 0 20px;
}

.logo {
  flex-shrink: 0;
  width: 2.75em;
  height: 2.75em;
  border: 2px solid var(--white);
  border-radius: 0.75em;
  background: var(--white);
  object-fit: contain;
}

.initial {
  display: grid;
  place-items: center;
  border: 0;
  background: var(--initial-background, var(--on-header));
  color: var(--initial-color, var(--header-accent));
}

.initial span {
  font-size: 1.375em;
  font-weight: 900;
  text-transform: uppercase;
}

.names {
  flex: 1;
  min-width: 0;
  margin-left: 12px;
}

.name {
  display: -webkit-box;
  overflow: hidden;
  font-size: 1.125rem;
  font-weight: 800;
  line-height: 1.2;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
}

.subtitle {
  flex: 1 1 9em;
  min-width: 0;
  padding: 2px 8px 2px 0;
  font-size: 0.875rem;
  font-weight: 500;
  line-height: 1.25;
}

.status {
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--header-control);
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.live::before {
  content: '';
  display: inline-block;
  width: 7px;
  height: 7px;
  margin: 0 6px 1px 0;
  border-radius: 50%;
  background: currentColor;
  animation: blink 1.2s ease-in-out infinite alternate;
}

@keyframes blink {
  to {
    opacity: 0.35;
  }
}
