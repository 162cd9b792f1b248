/*
 * Colours are the variables that useTheme.ts sets. Chromium 69 has no flex `gap`, `inset`,
 * `aspect-ratio`, `min()`, `max()` or `clamp()`: space children with grid `gap` or margins.
 */

*,
*::before,
*::after {
  box-sizing: border-box;
}

html {
  background: var(--page);
  color: var(--text);
  /* Installed fonts only. On Linux, `system-ui` is often a wide font with no heavy weight. */
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, system-ui, sans-serif;
  font-variant-numeric: tabular-nums;
  line-height: 1.35;
  overflow-wrap: break-word;
  -webkit-tap-highlight-color: transparent;
  text-size-adjust: 100%;
}

body,
h1,
h2,
p,
fieldset {
  margin: 0;
}

button,
input {
  color: inherit;
  font: inherit;
}

a {
  color: inherit;
}

svg {
  flex-shrink: 0;
}

:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}
