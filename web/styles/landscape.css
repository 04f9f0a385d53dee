/* A sunrise over four ridges, drawn with the illustration tokens. */
.landscape,
.landscape::before,
.landscape::after,
.landscape span,
.landscape span::before,
.landscape span::after {
  position: absolute;
  inset: 0;
  content: '';
}

.landscape {
  overflow: hidden;
  background: linear-gradient(
    var(--illustration-sky-top),
    var(--illustration-sky-middle) 35%,
    var(--illustration-horizon) 62%
  );
}

.landscape::before {
  inset: 50% auto auto 68%;
  height: 26%;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--illustration-sun);
  box-shadow: 0 0 40px 10px var(--illustration-horizon);
  transform: translate(-50%, -50%);
}

/* The ridges keep their proportions and are cropped in a narrow box. */
.landscape span,
.landscape::after {
  inset: 0 auto 0 50%;
  min-width: 100%;
  height: 100%;
  aspect-ratio: 3 / 2;
  transform: translateX(-50%);
}

.landscape span {
  background: var(--illustration-ridge-far);
  /* prettier-ignore */
  clip-path: polygon(0 58%, 10% 47%, 17% 54%, 31% 34%, 40% 48%, 45% 44%, 58% 60%, 70% 55%, 79% 60%, 90% 45%, 100% 55%, 100% 100%, 0 100%);
}

.landscape span::before {
  background: var(--illustration-ridge-middle);
  /* prettier-ignore */
  clip-path: polygon(0 66%, 12% 60%, 26% 71%, 42% 58%, 55% 70%, 66% 65%, 76% 72%, 89% 61%, 100% 68%, 100% 100%, 0 100%);
}

.landscape span::after {
  background: var(--illustration-ridge-near);
  clip-path: ellipse(62% 32% at 18% 108%);
}

.landscape::after {
  background: var(--illustration-ground);
  clip-path: ellipse(72% 32% at 85% 113%);
}
