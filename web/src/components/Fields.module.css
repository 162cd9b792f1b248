.label {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  font-size: 0.875rem;
  font-weight: 700;
}

.optional {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
}

.input {
  width: 100%;
  height: 3.25rem;
  padding: 0 14px;
  border: 1px solid var(--border-strong);
  border-radius: 14px;
  background: var(--card);
  /* Safari zooms in on a field whose text is under 16px. */
  font-size: 1rem;
  appearance: none;
}

.input::placeholder {
  color: var(--text-secondary);
  opacity: 1;
}

.input:focus {
  border-color: var(--brand);
  outline: 0;
  box-shadow: 0 0 0 1px var(--brand);
}

.input[aria-invalid='true'] {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}

.error,
.hint {
  margin-top: 6px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.error {
  color: var(--danger);
  font-weight: 600;
}

/* The transparent input covers its label, and the next sibling draws it. */
.nativeControl {
  position: absolute;
  z-index: 1;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.nativeControl:focus + * {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

/* Chromium 69 and Safari 15.3 drop this rule, and show the outline on any focus. */
.nativeControl:focus:not(:focus-visible) + * {
  outline: 0;
}

.switchRow {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 8px;
  min-height: 48px;
}

.switch {
  width: 48px;
  padding: 3px;
  border-radius: 14px;
  background: var(--border-strong);
  transition: background 0.15s;
}

.switch::before {
  content: '';
  display: block;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: var(--white);
  transition: transform 0.15s;
}

:checked + .switch {
  background: var(--brand);
}

:checked + .switch::before {
  transform: translateX(20px);
}

.fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
  outline: 0;
}

.choices {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
}

.choiceLabel {
  position: relative;
}

.choice {
  display: grid;
  place-items: center;
  height: 100%;
  min-height: 2.75rem;
  padding: 6px 8px;
  border: 1px solid var(--border-strong);
  border-radius: 12px;
  font-size: 0.875rem;
  font-weight: 700;
  text-align: center;
}

:checked + .choice {
  border-color: var(--brand);
  background: var(--brand-tint);
  box-shadow: 0 0 0 1px var(--brand);
  color: var(--brand);
}

:disabled + .choice {
  border-color: transparent;
  background: var(--inset);
  color: var(--text-secondary);
  text-decoration: line-through;
}
