.step-card {
  --card-padding: 18px;
}

.step-card__body {
  display: grid;
  gap: 6px;
  padding: var(--card-padding) var(--card-padding) var(--space-lg);
}

.step-card__meta {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
  margin-bottom: 2px;
}

.step-card__date {
  flex: 1 1 7rem;
  color: var(--color-text-muted);
  font: var(--font-secondary);
}

.step-card h2 {
  font: 700 var(--font-heading);
  letter-spacing: -0.02em;
}

.step-card__comments {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--space-sm);
  min-height: 52px;
  padding: var(--space-sm) var(--card-padding);
  outline-offset: -4px;
  color: var(--color-text-secondary);
  font: var(--font-secondary);
  transition: background-color var(--duration-fast) ease-out;
}

.step-card__body + .step-card__comments {
  border-top: var(--border);
}

.step-card__comments:active {
  background: var(--color-primary-tint);
}

.step-card__comments b {
  margin-left: auto;
  color: var(--color-primary);
  font-weight: 600;
}

.media-grid {
  display: grid;
  gap: 3px;
  aspect-ratio: 1.9;
}

.media-grid--1 {
  aspect-ratio: 1.6;
}

.media-grid--2 {
  grid-template-columns: 1fr 1fr;
}

.media-grid--3 {
  grid-template: 1fr 1fr / 2fr 1fr;
}

.media-grid--3 > :first-child {
  grid-row: span 2;
}

.media-grid a {
  position: relative;
  overflow: hidden;
  background: var(--color-border);
}

.media-grid a:focus-visible {
  z-index: 1;
  outline-offset: 0;
}

.media-grid img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
  transition:
    transform var(--duration-slow) ease-out,
    opacity var(--duration-fast) ease-out;
}

.media-grid a:active img {
  opacity: 0.8;
}

.media-grid .badge {
  position: absolute;
  inset: auto auto var(--space-sm) var(--space-sm);
}

.media-grid__more {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  background: var(--color-backdrop);
  color: var(--color-on-dark);
  font: 700 var(--font-heading);
}

@media (hover: hover) {
  .media-grid a:hover img {
    transform: scale(1.03);
  }

  .step-card h2 a:hover {
    color: var(--color-primary);
  }

  .step-card__comments:hover {
    background: var(--color-inset);
  }
}

@media (min-width: 900px) {
  .step-card {
    --card-padding: 22px;
  }

  .media-grid--2,
  .media-grid--3 {
    aspect-ratio: 2.2;
  }

  .media-grid--1 {
    aspect-ratio: 1.9;
  }
}
