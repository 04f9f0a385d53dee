.button,
.icon-button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: var(--touch-size);
  transition:
    background-color var(--duration-fast) ease-out,
    transform var(--duration-fast) ease-out;
}

.button:active,
.icon-button:active {
  transform: scale(0.96);
}

.button:disabled,
.icon-button:disabled {
  opacity: 0.7;
  cursor: default;
}

.button {
  gap: var(--space-sm);
  padding: var(--space-sm) 18px;
  border-radius: var(--radius-control);
  font-size: 0.9375rem;
  font-weight: 600;
  overflow-wrap: normal;
}

.button--primary,
.icon-button--primary {
  background: var(--color-primary);
  color: var(--color-on-dark);
}

.button--secondary {
  border: 1px solid var(--color-border-strong);
  background: var(--color-card);
}

.button--tint {
  background: var(--color-primary-tint);
  color: var(--color-primary);
}

.button--text {
  padding-inline: var(--space-sm);
  color: var(--color-primary);
}

.button--danger {
  background: var(--tone-danger);
  color: var(--color-on-dark);
}

.icon-button {
  flex: none;
  width: var(--touch-size);
  height: var(--touch-size);
  border-radius: 50%;
}

.icon-button--plain {
  color: var(--color-text-secondary);
}

.icon-button--floating {
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
}

.icon-button--on-photo {
  background: var(--color-photo-control);
  color: var(--color-on-dark);
}

@media (hover: hover) {
  .button--primary:hover,
  .icon-button--primary:hover {
    background: var(--color-primary-pressed);
  }

  .button--tint:hover,
  .button--text:hover {
    background: var(--color-primary-track);
  }

  .button--secondary:hover,
  .icon-button--plain:hover,
  .icon-button--floating:hover {
    background: var(--color-page);
  }

  .icon-button--on-photo:hover {
    background: var(--color-text);
  }
}

.inline-button {
  position: relative;
  font-weight: 700;
  overflow-wrap: normal;
}

/* Enlarges the touch target without moving the text around it. */
.inline-button::after {
  position: absolute;
  inset: calc(-1 * var(--space-md));
  content: '';
}

.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--radius-badge);
  background: var(--color-primary-tint);
  color: var(--color-primary);
  font: 600 var(--font-caption);
}

.badge--success {
  background: var(--tint-success);
  color: var(--tone-success);
}

.badge--on-photo {
  background: var(--color-photo-control);
  color: var(--color-on-dark);
}

.count {
  position: absolute;
  top: -7px;
  right: -7px;
  min-width: 22px;
  padding: 1px 5px;
  border: 2px solid var(--color-card);
  border-radius: var(--radius-pill);
  background: var(--color-primary);
  color: var(--color-on-dark);
  font: 700 var(--font-caption);
  text-align: center;
  white-space: nowrap;
}

.banner {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  min-height: 52px;
  margin-block: var(--space-md);
  padding: var(--space-sm) var(--space-sm) var(--space-sm) var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--tint-warning);
  color: var(--tone-warning);
  font: 500 var(--font-secondary);
}
