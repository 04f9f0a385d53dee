.comment-list {
  display: grid;
  gap: 20px;
}

.comment {
  display: flex;
  gap: var(--space-md);
  scroll-margin: 20px;
}

.comment > div {
  flex: 1;
  min-width: 0;
}

.comment .icon-button {
  margin-right: calc(-1 * var(--space-md));
}

.comment .icon-button svg {
  width: 18px;
}

.comment__meta {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 6px;
  color: var(--color-text-muted);
  font: var(--font-secondary);
}

.comment__meta bdi {
  color: var(--color-text);
  font: 700 var(--font-body);
}

.comment__meta .badge {
  padding-block: 2px;
}

.comment-form {
  display: grid;
  gap: var(--space-md);
}

.comment-form__row {
  display: flex;
  align-items: flex-end;
  gap: var(--space-sm);
}

.comment-form textarea {
  flex: 1;
  min-width: 0;
  min-height: var(--touch-size);
  max-height: 8rem;
  padding: 11px var(--space-lg);
  border: 0;
  border-radius: calc(var(--touch-size) / 2);
  outline-offset: -1px;
  background: var(--color-page);
  resize: none;
  field-sizing: content;
}

.comment-form textarea::placeholder {
  color: var(--color-text-secondary);
}
