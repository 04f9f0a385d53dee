.updates {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
}

/* Scrolls by itself, so that a long list does not bury the email section. */
.updates__list {
  overflow-y: auto;
  max-height: 42vh;
  margin: calc(-1 * var(--space-sm));
}

.updates__actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin: calc(-1 * var(--space-xs));
}

.updates__actions > :first-child {
  color: var(--color-text-secondary);
}

.notification {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-sm);
  border-radius: var(--radius-control);
  outline-offset: -2px;
}

.notification:is(:hover, :active) {
  background: var(--color-inset);
}

.notification :is(img, .avatar) {
  flex: none;
  width: 52px;
  height: 52px;
  border-radius: var(--radius-control);
}

.notification > div {
  flex: 1;
  min-width: 0;
}

.notification b {
  font-weight: 600;
}

.notification :is(p, small) {
  display: block;
  overflow: hidden;
  color: var(--color-text-secondary);
  font: var(--font-secondary);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.notification__dot {
  flex: none;
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--color-primary);
}

.email-section {
  display: grid;
  gap: var(--space-md);
  min-height: 96px;
  padding: var(--space-lg);
  border: var(--border);
  border-radius: var(--radius-card);
}

.email-section .form {
  gap: var(--space-md);
}

.email-section__summary {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md);
}

.email-section__summary > div {
  flex: 1 1 9rem;
}

.email-section__summary svg {
  width: var(--touch-size);
  height: var(--touch-size);
  padding: 11px;
  border-radius: var(--radius-control);
  background: var(--color-primary-tint);
  color: var(--color-primary);
}

.email-section h3 {
  font: 700 var(--font-body);
}

.email-section__summary p {
  color: var(--color-text-secondary);
  font: var(--font-secondary);
}
