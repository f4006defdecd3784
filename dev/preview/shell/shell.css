/* The variables are the palette's, declared by tailwind.config.ts. */

:root {
  color: var(--ink);
  caret-color: var(--accent);
  accent-color: var(--accent);
  scrollbar-color: var(--field-border) transparent;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-width: thin;
}

::selection {
  background: var(--accent);
  color: var(--on-accent);
}

:where(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

#root {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.preview-app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
}

.preview-banner {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: center;
  column-gap: 12px;
  padding: 0 8px;
  background: var(--accent-tint);
  font:
    0.75rem/1rem theme('fontFamily.medium'),
    sans-serif;
}

.preview-banner select {
  min-height: 32px;
  padding: 0 4px;
  background: var(--accent-tint);
  color: var(--accent);
  outline-offset: -2px;
  field-sizing: content;
  cursor: pointer;
}

@media (pointer: coarse) {
  .preview-banner select {
    min-height: theme('spacing.touch');
  }
}

.preview-notice {
  display: grid;
  gap: 24px;
  justify-items: center;
  margin: auto;
  padding: 16px;
  font-family: theme('fontFamily.semibold');
  text-align: center;
}

.preview-notice button {
  min-height: theme('spacing.touch');
  padding: 0 24px;
  border-radius: theme('borderRadius.control');
  background: var(--accent);
  color: var(--on-accent);
}
