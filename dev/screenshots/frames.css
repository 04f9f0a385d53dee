html {
  width: max-content;
}

body {
  display: flex;
  align-items: center;
  gap: 32px;
  margin: 0;
  padding: 48px;
  background: linear-gradient(160deg, #dfe6ff, #f0f4ff 55%, #ffeadd);
  font-family: Pretendard;
}

img {
  display: block;
}

.phone,
.browser {
  position: relative;
  overflow: hidden;
  background: #fff;
  box-shadow: 0 18px 40px rgb(12 36 148 / 22%);
}

.phone {
  border: 9px solid #14161c;
  border-radius: 56px;
  color: #14161c;
}

.phone.dark {
  color: #fff;
}

.phone img {
  width: 390px;
}

.phone.inset img {
  margin-block: 47px 34px;
}

.status-bar {
  position: absolute;
  inset: 11px 32px auto 44px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 30px;
  font-size: 16px;
}

.status-bar span {
  display: flex;
  gap: 6px;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 15px;
  content: '';
}

.phone::before {
  top: 11px;
  width: 108px;
  height: 30px;
  background: #14161c;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: currentcolor;
}

.browser {
  border-radius: 16px;
}

.browser img {
  width: 1216px;
}

.title-bar {
  display: flex;
  gap: 8px;
  padding: 15px 18px;
  border-bottom: 1px solid #e5e7eb;
}

.title-bar span {
  width: 12px;
  height: 12px;
  border-radius: 50%;
  background: #d1d5db;
}
