body {
  margin: 0;
  background: #dde0e8;
  color: #1a1a1a;
  font:
    14px/20px system-ui,
    sans-serif;
}

main {
  display: flex;
  justify-content: center;
  gap: 40px;
  box-sizing: border-box;
  height: 100vh;
  padding: 16px;
}

.phone {
  position: relative;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 20px);
  overflow: hidden;
  border: 10px solid #11141c;
  border-radius: 56px;
  background: #fff;
  box-shadow: 0 20px 50px rgb(17 20 28 / 25%);
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  background: #11141c;
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 110px;
  height: 30px;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.cover {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(17 20 28 / 80%);
  color: #fff;
}

aside {
  flex: 0 1 680px;
  align-self: center;
  max-height: 100%;
  overflow-y: auto;
}

h1 {
  margin: 0 0 16px;
  font-size: 22px;
}

h2 {
  margin: 0;
  color: #4b5563;
  font-size: 13px;
}

.sections {
  columns: 300px;
  column-gap: 12px;
}

section {
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
  break-inside: avoid;
}

p {
  margin: 0;
  color: #4b5563;
  overflow-wrap: anywhere;
}

a {
  color: #1344ff;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  accent-color: #1344ff;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

button,
.button {
  padding: 7px 10px;
  border: 0;
  border-radius: 10px;
  background: #f0f4ff;
  color: #1344ff;
  font: inherit;
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}

button[aria-pressed='true'] {
  background: #1344ff;
  color: #fff;
}

.button input {
  display: none;
}

select,
section > input {
  padding: 6px 8px;
  border: 1px solid #d1d5db;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}

.notification {
  display: grid;
  color: #1a1a1a;
  font-weight: 400;
  text-align: left;
}
