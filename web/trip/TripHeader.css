.trip-header {
  display: grid;
  grid-template: 'title actions' auto 'totals actions' auto / 1fr auto;
  align-items: center;
  column-gap: var(--space-md);
  min-height: 78px;
  padding: 14px var(--space-lg);
  border-bottom: var(--border);
  background: var(--color-card);
}

.cover {
  position: fixed;
  inset: 0 0 auto;
  z-index: 3;
  overflow: hidden;
  height: var(--map-height);
}

.cover img,
.cover > svg {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.cover .brand {
  position: absolute;
  inset: var(--space-lg) auto auto var(--space-lg);
  z-index: 1;
}

.trip-header__title {
  grid-area: title;
}

.trip-header__title h1 {
  font: 700 var(--font-heading);
  letter-spacing: -0.02em;
}

.trip-header__title p,
.trip-header__actions > a {
  display: none;
}

.totals {
  grid-area: totals;
  color: var(--color-text-muted);
  font: var(--font-secondary);
}

.totals b {
  font-weight: inherit;
}

.totals span {
  white-space: nowrap;
}

.totals span + span::before {
  white-space: normal;
  content: ' · ';
}

.trip-header__actions {
  display: flex;
  grid-area: actions;
  gap: var(--space-sm);
}

/* Large text leaves no room for the title beside the button. */
@media (max-width: 18em) {
  .trip-header {
    grid-template: 'title' 'totals' 'actions' / 1fr;
    row-gap: var(--space-sm);
  }
}

@media (min-width: 900px) {
  /* The cover scrolls away and the bar below it stays. */
  .trip-header {
    position: sticky;
    top: calc(-1 * var(--cover-height));
    z-index: 3;
    grid-template:
      'title title' var(--cover-height)
      'totals actions' var(--bar-height) / 1fr auto;
    padding: 0 var(--journal-padding);
  }

  .cover {
    position: absolute;
    z-index: auto;
    height: var(--cover-height);
  }

  .cover .brand {
    inset: 20px auto auto var(--journal-padding);
  }

  .trip-header__title {
    position: relative;
    align-self: end;
    margin-inline: calc(-1 * var(--journal-padding));
    padding: 56px var(--journal-padding) 20px;
    background:
      linear-gradient(transparent, var(--color-backdrop) 70%),
      linear-gradient(transparent 40%, var(--color-backdrop));
    color: var(--color-on-dark);
  }

  .trip-header__title h1 {
    display: -webkit-box;
    overflow: hidden;
    font-size: clamp(1.5rem, 2.6vw, 2.5rem);
    line-height: 1.15;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 3;
  }

  .trip-header__title p {
    display: block;
    overflow: hidden;
    margin-top: var(--space-xs);
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .trip-header__actions > a {
    display: inline-flex;
  }

  .totals {
    display: flex;
    gap: clamp(var(--space-md), 2vw, 30px);
    overflow-wrap: normal;
  }

  .totals b {
    display: block;
    color: var(--color-text);
    font: 700 var(--font-heading);
  }

  .totals span + span::before {
    content: none;
  }
}
