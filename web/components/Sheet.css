.sheet {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 560px;
  max-height: 92%;
  margin: auto auto 0;
  padding: 0;
  border: 0;
  border-radius: var(--radius-photo-card) var(--radius-photo-card) 0 0;
  background: var(--color-card);
  color: var(--color-text);
  font: var(--font-body);
  text-shadow: none;
  pointer-events: auto;
  animation: sheet-in var(--duration-normal) ease-out;
}

.sheet:not([open]) {
  display: none;
}

.sheet::backdrop {
  /* Before Safari 17.4, ::backdrop inherits no custom properties. */
  background: var(--color-backdrop, rgb(0 0 0 / 50%));
  animation: fade-in var(--duration-normal) ease-out;
}

.sheet--panel {
  height: min(92%, 35rem);
}

.sheet__header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-sm) var(--space-md) 20px;
  border-bottom: var(--border);
}

.sheet__header > div {
  min-width: 0;
}

.sheet__header :is(h2, p) {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.sheet__header h2 {
  font: 700 var(--font-body);
  font-size: 1.125rem;
}

.sheet__header p {
  color: var(--color-text-muted);
  font: var(--font-secondary);
}

.sheet__body {
  flex: auto;
  overflow-y: auto;
  min-height: 5rem;
  padding: 20px;
  outline-offset: -4px;
  overscroll-behavior: contain;
}

.sheet__body:last-child {
  padding-bottom: max(20px, env(safe-area-inset-bottom));
}

.sheet__body .message {
  justify-content: center;
  min-height: 100%;
  padding: var(--space-xs) 0;
}

.sheet__footer {
  padding: var(--space-md) var(--space-lg)
    max(var(--space-md), env(safe-area-inset-bottom));
  border-top: var(--border);
}

@media (min-width: 900px) {
  .sheet {
    max-width: 440px;
    max-height: min(88%, 760px);
    margin: auto;
    border-radius: var(--radius-photo-card);
  }

  .sheet--panel {
    height: calc(100% - 2 * var(--space-lg));
    max-height: none;
    margin: var(--space-lg) var(--space-lg) auto auto;
  }
}

@keyframes sheet-in {
  from {
    opacity: 0;
    transform: translateY(var(--space-xxl));
  }
}

.form {
  display: grid;
  gap: var(--space-lg);
}

.form > .button {
  min-height: 52px;
}

.form__message {
  color: var(--color-text-secondary);
  line-height: 1.5;
}

.form__actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.form__actions .button {
  flex: auto;
}

.field {
  position: relative;
  display: grid;
  gap: 6px;
  /* Half the label's height. */
  padding-top: 0.5rem;
}

.field label {
  position: absolute;
  top: 0;
  left: var(--space-md);
  padding: 0 var(--space-xs);
  border-radius: var(--space-xs);
  background: var(--color-card);
  color: var(--color-text-muted);
  font: 500 var(--font-caption);
}

.field input {
  width: 100%;
  min-height: 52px;
  padding: 0.5rem var(--space-lg);
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-control);
  outline-offset: -1px;
  background: var(--color-card);
}

.field:focus-within label {
  color: var(--color-primary);
}

.field [aria-invalid='true'] {
  border-color: var(--tone-danger);
  outline-color: var(--tone-danger);
}

.field__hint {
  padding-inline: var(--space-xs);
  color: var(--color-text-secondary);
  font: var(--font-caption);
}

.error-text {
  padding-inline: var(--space-xs);
  color: var(--tone-danger);
  font: 500 var(--font-secondary);
}

.avatar {
  display: grid;
  flex: none;
  place-content: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  font-weight: 700;
}
