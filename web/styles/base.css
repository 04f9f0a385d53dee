:root {
  --font-family: 'Pretendard Variable', system-ui, sans-serif;
  --border: 1px solid var(--color-border);
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-page);
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

:root:has(dialog[open]) {
  overflow: hidden;
}

h1,
h2,
h3,
p,
ol {
  margin: 0;
  padding: 0;
}

ol {
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

dialog:focus-visible {
  outline: none;
}

.prose {
  line-height: 1.5;
  white-space: pre-line;
}

.card {
  overflow: hidden;
  border: var(--border);
  border-radius: var(--radius-photo-card);
  background: var(--color-card);
}

/* Its own background keeps it legible on any picture. */
.brand {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-xs) var(--space-md) var(--space-xs) var(--space-xs);
  border-radius: var(--space-md);
  background: var(--color-card);
  color: var(--color-text);
  font-weight: 700;
}

.brand::before {
  width: 30px;
  height: 30px;
  background: url('./logo.svg');
  content: '';
}

.skeleton {
  display: block;
  border-radius: var(--radius-badge);
  background: var(--color-border);
  animation: pulse 900ms ease-in-out infinite alternate;
}

.skeleton--line {
  width: 170px;
  height: 14px;
  margin: 3px 0;
}

.skeleton--card {
  height: 400px;
  margin-bottom: var(--space-lg);
  border-radius: var(--radius-photo-card);
}

.spinner,
.loading-overlay::before {
  flex: none;
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
  content: '';
}

.loading-overlay {
  position: fixed;
  inset: 0;
  z-index: 10;
  display: grid;
  place-content: center;
  background: var(--color-backdrop);
  color: var(--color-on-dark);
  animation: fade-in var(--duration-slow) ease-out;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}
