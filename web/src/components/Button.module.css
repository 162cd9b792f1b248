.button {
  display: block;
  width: 100%;
  padding: 1em;
  border: 0;
  border-radius: 14px;
  font-size: 1rem;
  font-weight: 800;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  transition: transform 0.1s;
}

.button:active {
  opacity: 0.85;
  transform: scale(0.98);
}

.primary {
  background: var(--brand);
  color: var(--on-solid);
}

.secondary {
  background: var(--inset);
  color: var(--text);
}

.danger {
  background: var(--danger);
  color: var(--on-solid);
}

.dangerText {
  background: none;
  color: var(--danger);
}

.spinner {
  display: inline-block;
  width: 1em;
  height: 1em;
  margin: 0 8px -2px 0;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
