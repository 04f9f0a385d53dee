/* The colours and radii of src/theme/tokens.ts. */
:root {
  --primary: #1344ff;
  --primary-tint: #f0f4ff;
  --primary-track: #e4eaff;
  --page: #f1f3f5;
  --card: #ffffff;
  --inset: #f8f9fa;
  --text: #1a1a1a;
  --text-secondary: #4b5563;
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    17px/1.55 Pretendard,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: var(--primary);
}
ul {
  list-style: none;
}
.column {
  position: relative;
  width: min(100% - 24px, 800px);
  margin-inline: auto;
}
.cover {
  position: relative;
  display: flex;
  align-items: flex-end;
  padding: 64px 0 72px;
  background: linear-gradient(160deg, #3d66ff, #0c2494);
  color: var(--card);
}
.cover.has-photo {
  min-height: min(68vh, 620px);
}
.cover img,
.cover.has-photo::before {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.cover.has-photo::before {
  z-index: 1;
  background: linear-gradient(transparent 20%, rgb(10 14 30 / 80%));
  content: '';
}
.cover .column {
  z-index: 1;
  padding-inline: 12px;
}
main {
  z-index: 1;
}
h1 {
  margin: 4px 0 8px;
  font-size: clamp(32px, 7vw, 60px);
  letter-spacing: -0.02em;
  line-height: 1.1;
}
.card {
  display: grid;
  gap: 16px;
  margin-top: 16px;
  padding: clamp(16px, 3vw, 24px);
  border-radius: 20px;
  background: var(--card);
}
.summary {
  margin-top: -44px;
  box-shadow: 0 2px 10px rgb(17 20 28 / 16%);
}
.totals {
  display: flex;
  justify-content: space-around;
  gap: 12px;
  color: var(--text-secondary);
  font-size: 14px;
  line-height: 1.3;
  text-align: center;
}
.totals strong {
  display: block;
  color: var(--text);
  font-size: clamp(18px, 5vw, 30px);
  white-space: nowrap;
}
.route {
  width: 100%;
  border-radius: 14px;
  background: radial-gradient(#c9d4ff 1px, transparent 1.5px) 0 0 / 18px 18px
    var(--primary-tint);
}
.route polyline {
  fill: none;
  stroke: var(--primary);
  stroke-linejoin: round;
  stroke-width: 3;
}
.route circle {
  fill: var(--card);
  stroke: var(--primary);
  stroke-width: 3;
}
.route text {
  fill: var(--text);
  stroke: var(--primary-tint);
  stroke-linejoin: round;
  stroke-width: 5;
  font-size: 15px;
  font-weight: 600;
  paint-order: stroke;
  pointer-events: none;
}
nav {
  display: flex;
  gap: 8px;
  margin-top: 20px;
  padding-bottom: 8px;
  overflow-x: auto;
}
nav a {
  flex: none;
  padding: 11px 16px;
  border-radius: 999px;
  background: var(--card);
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
}
h2 {
  padding: 36px 4px 0;
  font-size: clamp(18px, 5vw, 22px);
}
h2 span {
  margin-right: 6px;
  padding: 5px 12px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--card);
  font-size: 14px;
  vertical-align: 3px;
}
h3 {
  font-size: 22px;
  line-height: 1.3;
}
.meta,
.note {
  color: var(--text-secondary);
  font-size: 14px;
}
.note {
  padding: 48px 12px;
  text-align: center;
}
.text {
  white-space: pre-wrap;
}
.gallery {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px;
  overflow: hidden;
  border-radius: 14px;
}
figure {
  position: relative;
  aspect-ratio: 4 / 3;
  background: var(--primary-track);
}
/* With an odd count, the first medium fills a row. */
figure:first-child:nth-last-child(odd) {
  grid-column: span 2;
}
figure img,
figure video {
  position: absolute;
  width: 100%;
  height: 100%;
}
figure img {
  object-fit: cover;
}
figure video {
  background: #000000;
}
.original {
  position: absolute;
  top: 8px;
  right: 8px;
  padding: 4px 10px;
  border-radius: 999px;
  background: rgb(17 20 28 / 60%);
  color: var(--card);
  font-size: 12px;
  text-decoration: none;
}
@media (hover: hover) {
  figure:not(:hover, :focus-within) .original:not(.is-pinned) {
    opacity: 0;
  }
}
.comments {
  display: grid;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--inset);
  font-size: 15px;
}
@media (max-width: 520px) {
  .route text {
    font-size: 22px;
  }
}
@media print {
  nav,
  .original {
    display: none;
  }
  figure {
    break-inside: avoid;
  }
}
