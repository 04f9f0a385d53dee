.message {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-xxl) var(--space-xl);
  text-align: center;
}

.message__illustration {
  position: relative;
  flex: none;
  overflow: hidden;
  width: 132px;
  height: 88px;
  margin-bottom: var(--space-sm);
  border-radius: var(--radius-photo-card);
}

.message h1 {
  font: 700 var(--font-title);
  letter-spacing: -0.02em;
}

.message h2 {
  font: 700 var(--font-body);
  font-size: 1.125rem;
}

.message p {
  max-width: 22.5rem;
  color: var(--color-text-secondary);
  line-height: 1.5;
}

.message strong {
  color: var(--color-text);
  font-weight: 600;
}

.message .button {
  min-height: 52px;
  margin-top: var(--space-lg);
  padding-inline: var(--space-xxl);
}

.message .message__note {
  margin-top: var(--space-lg);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--color-inset);
  font: var(--font-secondary);
}

.message-page {
  display: grid;
  place-items: center;
  min-height: 100vh;
  min-height: 100dvh;
  padding: var(--space-lg);
}

.message-page__card {
  overflow: hidden;
  width: 100%;
  max-width: 460px;
  border: var(--border);
  border-radius: var(--radius-photo-card);
  background: var(--color-card);
}

.message-page__picture {
  position: relative;
  aspect-ratio: 2;
}

.message-page__picture .brand {
  position: absolute;
  inset: var(--space-lg) auto auto var(--space-lg);
}
