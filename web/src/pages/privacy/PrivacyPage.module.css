.text {
  color: var(--text-secondary);
  font-size: 0.9375rem;
  line-height: 1.5;
}
