.route-map {
  --pin-size: 34px;
  position: absolute;
  inset: 0;
  border-bottom: var(--border);
  transition: opacity var(--duration-slow) ease-out;
}

/* On a phone the cover shows until the tiles have loaded. */
@media (max-width: 899px) {
  .route-map[data-tiles='loading'] {
    visibility: hidden;
    opacity: 0;
  }
}

.route-map .route-map__canvas {
  z-index: 0;
  height: 100%;
  outline-offset: -2px;
  background: var(--color-map-background);
  font: inherit;
}

/* At a fractional zoom, tiles must overlap slightly or their seams show. */
.route-map .leaflet-container img.leaflet-tile {
  width: 256.5px !important;
  height: 256.5px !important;
  mix-blend-mode: normal;
}

.route-map__controls {
  position: absolute;
  inset: var(--space-md) var(--space-md) auto auto;
  display: grid;
  gap: var(--space-sm);
}

.route-map__zoom {
  display: none;
  border-radius: var(--radius-pill);
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
}

.route-map__attribution {
  position: absolute;
  inset: auto var(--space-xs) var(--space-xs) auto;
  max-width: calc(100% - var(--space-sm));
  padding: 1px 6px;
  border-radius: var(--radius-badge);
  background: var(--color-on-dark-secondary);
  color: var(--color-text);
  font: var(--font-caption);
  font-size: min(0.6875rem, 13px);
}

.pin {
  position: absolute;
  display: grid;
  place-items: center;
  width: var(--pin-size);
  height: var(--pin-size);
  border: 3px solid var(--color-card);
  border-radius: 50%;
  background: var(--color-primary);
  box-shadow: var(--shadow-floating);
  color: var(--color-on-dark);
  transform: translate(-50%, -50%);
  transition:
    width var(--duration-normal) ease-out,
    height var(--duration-normal) ease-out;
}

/* Enlarges the touch target. */
.pin::before {
  position: absolute;
  width: var(--touch-size);
  height: var(--touch-size);
  content: '';
}

.pin[aria-current='true'] {
  width: calc(var(--pin-size) * 1.55);
  height: calc(var(--pin-size) * 1.55);
  box-shadow:
    0 0 0 3px var(--color-primary),
    var(--shadow-floating);
}

/* As specific as Leaflet's rule for images in markers. */
.route-map .leaflet-marker-pane .pin img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: 50%;
}

.pin .count {
  top: -11px;
  right: -11px;
  font-size: min(0.75rem, 14px);
}

@media (min-width: 900px) {
  .route-map {
    --pin-size: 44px;
    border-bottom: 0;
  }

  .route-map__controls {
    inset: var(--space-lg) var(--space-lg) auto auto;
  }

  .route-map__zoom {
    display: grid;
  }

  .route-map__attribution {
    inset: auto var(--space-sm) var(--space-sm) auto;
  }
}
