:root {
  --map-height: clamp(150px, 31vh, 320px);
  --journal-width: 100%;
  --journal-padding: var(--space-md);
  scroll-padding-top: calc(var(--map-height) + var(--space-md));
}

.trip {
  width: var(--journal-width);
  padding-top: var(--map-height);
}

/* Transparent on a phone, where the cover shows through until the map is ready. */
.trip__map {
  position: fixed;
  inset: 0 0 auto;
  z-index: 3;
  height: var(--map-height);
}

.trip__journal {
  max-width: 680px;
  margin: auto;
  padding: 0 var(--journal-padding);
  /* The virtualizer corrects the scroll position itself. */
  overflow-anchor: none;
}

.intro {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  min-height: 64px;
  padding: var(--space-md) 0 var(--space-md) var(--space-xs);
  color: var(--color-text-secondary);
  font: var(--font-secondary);
}

.intro p {
  flex: 1 1 9rem;
}

.intro b {
  display: block;
  color: var(--color-text);
  font-weight: 600;
}

.intro .button {
  flex: none;
  margin-block: calc(-1 * var(--space-xs));
  font-size: inherit;
}

.description {
  padding: 0 var(--space-xs) var(--space-lg);
  color: var(--color-text-secondary);
  font-size: 0.9375rem;
}

.step-list {
  position: relative;
}

.step-list > li {
  position: absolute;
  inset: 0 0 auto;
}

.list-end {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding: var(--space-xxl) 0 88px;
  color: var(--color-text-secondary);
  font: var(--font-secondary);
}

.jump-bar,
.banner--floating {
  position: fixed;
  bottom: max(var(--space-lg), env(safe-area-inset-bottom));
  left: var(--space-lg);
  z-index: 2;
  width: calc(var(--journal-width) - 2 * var(--space-lg));
  margin: 0;
}

.banner--floating {
  box-shadow: var(--shadow-floating);
}

.jump-bar {
  display: flex;
  justify-content: center;
  gap: var(--space-sm);
  pointer-events: none;
}

.jump-bar > div:empty {
  position: absolute;
}

.jump-bar .button {
  padding-inline: 14px var(--space-lg);
  border: 0;
  border-radius: var(--radius-pill);
  box-shadow: var(--shadow-floating);
  pointer-events: auto;
  animation: fade-in var(--duration-normal) ease-out;
}

@media (min-width: 900px) {
  :root {
    --cover-height: 15.5rem;
    --bar-height: 5rem;
    --journal-width: clamp(min(30rem, 70vw), 46vw, 45rem);
    --journal-padding: 30px;
    scroll-padding-top: calc(var(--bar-height) + var(--space-lg));
  }

  .trip {
    padding-top: 0;
  }

  .trip__map {
    inset: 0 0 0 var(--journal-width);
    height: auto;
    background: var(--color-map-background);
  }

  .trip__journal {
    max-width: none;
    padding-top: var(--space-xl);
  }

  .intro {
    display: none;
  }

  .description {
    padding: 0 0 var(--space-xl);
    font-size: 1rem;
  }
}
