.row {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 12px;
}

.tile {
  display: grid;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 12px;
}

.text > * {
  display: block;
}

.title {
  color: var(--text);
  font-size: 0.9375rem;
  font-weight: 700;
}

.hint {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
