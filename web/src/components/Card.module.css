.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.hero {
  gap: 14px;
  padding: 22px 20px;
  border-radius: 22px;
  box-shadow: 0 10px 28px -24px var(--scrim);
}

.link {
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  color: var(--text-secondary);
  text-decoration: none;
}

.link:active {
  background: var(--inset);
}

.title {
  font-size: 1.625rem;
  font-weight: 900;
  letter-spacing: -0.02em;
  line-height: 1.15;
}
