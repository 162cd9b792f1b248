.ticket {
  padding-bottom: 16px;
  border-bottom: 2px dashed var(--border);
  text-align: center;
}

.label {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 500;
}

.code {
  font-size: 72px;
  font-weight: 900;
  letter-spacing: -0.04em;
  line-height: 1.1;
}

.figures {
  display: flex;
  text-align: center;
}

.figures p {
  display: grid;
  flex: 1;
  align-content: start;
}

.figures p + p {
  margin-left: 8px;
  padding-left: 8px;
  border-left: 1px solid var(--border);
}

.figures strong {
  font-size: 1.875rem;
  font-weight: 900;
  letter-spacing: -0.04em;
  line-height: 1.15;
}

.estimate {
  white-space: nowrap;
}

.position {
  color: var(--brand);
}

.figures .next {
  color: var(--brand);
  font-size: 1.375rem;
  letter-spacing: -0.02em;
}

@media (max-width: 359px) {
  .figures .position,
  .figures .estimate {
    font-size: 1.625rem;
  }
}

.steps {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 5px;
  margin: 6px 0 0;
  padding: 0;
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 700;
  list-style: none;
  text-align: center;
}

.steps li::before {
  content: '';
  display: block;
  height: 6px;
  margin-bottom: 6px;
  border-radius: 3px;
  background: var(--border);
  transition: background 0.3s;
}

.reached {
  color: var(--brand);
}

.steps .reached::before {
  background: var(--brand);
}
