.story {
  --story-padding: var(--space-lg);
  overflow: hidden;
  overflow: clip;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  margin: 0;
  padding: 0;
  border: 0;
  background: var(--color-photo-background);
  color: var(--color-on-dark);
  animation: fade-in var(--duration-normal) ease-out;
}

.story :focus-visible:not(.sheet, .sheet *) {
  outline-color: var(--color-on-dark);
}

.story [aria-disabled='true'] {
  opacity: 0.35;
  cursor: default;
}

.story-stage,
.story-stage__slide,
.story-media,
.story-media img,
.story-media video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.story-stage {
  overflow: hidden;
  touch-action: pinch-zoom;
  user-select: none;
}

.story-stage__slide {
  overflow: hidden;
  pointer-events: none;
}

.story-stage[data-dragging='false'] .story-stage__slide {
  transition: transform var(--duration-slow) ease-out;
}

.story-media :is(img, video) {
  object-fit: contain;
}

.story-media .story-media__backdrop {
  object-fit: cover;
  filter: blur(40px) brightness(0.55);
  transform: scale(1.2);
}

/* A desktop shows every photo whole. */
@media (max-width: 899px) {
  .story-media--cover :is(img, video) {
    object-fit: cover;
  }
}

.story-media__failure {
  position: absolute;
  top: 50%;
  left: 50%;
  z-index: 1;
  display: grid;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--color-photo-control);
  font: var(--font-secondary);
  text-align: center;
  transform: translate(-50%, -50%);
}

/* Swipes pass through the header and the caption, except on their controls. */
.story-header,
.story-caption {
  position: absolute;
  inset-inline: 0;
  isolation: isolate;
  padding-inline: max(var(--story-padding), env(safe-area-inset-left));
  pointer-events: none;
}

.story-header::before,
.story-caption::before {
  position: absolute;
  z-index: -1;
  content: '';
}

.story :is(a, button) {
  pointer-events: auto;
}

.story-header {
  top: 0;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md) var(--space-sm);
  padding-top: max(var(--space-md), env(safe-area-inset-top));
}

.story-header::before {
  inset: 0 0 -64px;
  background: linear-gradient(var(--color-photo-background), transparent);
  opacity: 0.6;
}

.story-header p,
.story-caption > h2 {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.story-header p {
  flex: 1;
  font: var(--font-secondary);
  text-shadow: 0 1px 6px var(--color-backdrop);
  -webkit-line-clamp: 3;
}

.story-header b {
  display: block;
  font: 700 var(--font-body);
}

.story-progress {
  display: flex;
  gap: var(--space-xs);
  width: 100%;
}

.story-progress span {
  flex: 1;
  height: 3px;
  border-radius: var(--radius-pill);
  background: var(--color-on-dark-track);
}

.story-progress [data-filled='true'] {
  background: var(--color-on-dark);
}

.story .story-arrow {
  position: absolute;
  top: calc(50% - var(--touch-size) / 2);
}

.story .story-arrow[aria-disabled='true']:not(:focus-visible) {
  opacity: 0;
}

/* A thumb often starts its swipe on an arrow. A tap still turns the page, as any edge tap does. */
@media (pointer: coarse) {
  .story .story-arrow {
    pointer-events: none;
  }
}

.story-arrow--previous {
  left: calc(var(--story-padding) - var(--space-sm));
}

.story-arrow--next {
  right: calc(var(--story-padding) - var(--space-sm));
}

.story-caption {
  bottom: 0;
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  /* Leaves the header uncovered. */
  max-height: calc(100% - 5.5rem);
  padding-bottom: max(var(--story-padding), env(safe-area-inset-bottom));
  text-shadow: 0 1px 6px var(--color-backdrop);
}

.story-caption::before {
  inset: -130px 0 0;
  background: linear-gradient(transparent, var(--color-photo-background) 190px);
  opacity: 0.7;
}

.story-caption > :not(dialog) {
  flex: none;
  max-width: 40rem;
}

.story-caption > small,
.story-caption__comments span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.story-caption > small {
  margin-bottom: calc(-1 * var(--space-xs));
  font: 500 var(--font-secondary);
}

.story-caption > h2 {
  font: 700 var(--font-title);
  letter-spacing: -0.02em;
}

.story-caption > p {
  flex: initial;
  overflow-y: auto;
  /* Room for the touch target of "more", which would otherwise cause scrolling. */
  margin-bottom: calc(-1 * var(--space-md));
  padding: 0 var(--space-md) var(--space-md) 0;
  line-height: 1.5;
}

.story-caption[data-text-only='true'] > p {
  font-size: 1.125rem;
}

.story-caption__actions {
  display: flex;
  gap: var(--space-sm);
  margin-top: var(--space-sm);
  text-shadow: none;
}

.story-caption__actions > * {
  background: var(--color-on-dark-control);
}

.story-caption__comments {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--space-sm);
  min-width: 0;
  min-height: var(--touch-size);
  padding: 0 var(--space-lg);
  border-radius: var(--radius-pill);
  font: 600 var(--font-secondary);
}

.story-caption__comments:is(:hover, :active) {
  background: var(--color-on-dark-track);
}

/* In a low window or with large text, the text scrolls instead of passing swipes through. */
@media (max-height: 32em) {
  .story-caption > h2 {
    -webkit-line-clamp: 1;
  }

  .story-caption > p {
    pointer-events: auto;
  }
}

@media (min-width: 900px) {
  .story {
    --story-padding: var(--space-xxl);
  }

  .story-header {
    padding-top: var(--space-lg);
  }

  .story-caption > h2 {
    font-size: 2.25rem;
  }

  .story-caption__comments {
    flex: 0 1 240px;
  }
}
