.footer {
  padding-top: 6px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
}

.link {
  display: inline-block;
  margin-top: -10px;
  padding: 14px;
}
