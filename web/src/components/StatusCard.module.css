.status {
  padding: 12px 0 8px;
  text-align: center;
}

.outerDisc {
  display: block;
  width: 104px;
  margin: 0 auto 20px;
  padding: 16px;
  border-radius: 50%;
}

.innerDisc {
  display: grid;
  place-items: center;
  height: 72px;
  border-radius: 50%;
  background: var(--card);
}

.caption {
  margin-bottom: 4px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.text {
  margin-top: 8px;
  color: var(--text-secondary);
  font-size: 0.9375rem;
}
