.chip {
  display: inline-flex;
  align-items: center;
  margin: 10px 8px 0 0;
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 0.8125rem;
  font-weight: 700;
}

.chip svg {
  margin-right: 5px;
}
