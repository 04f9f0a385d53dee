@font-face {
  font-family: Pretendard-Regular;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');
}

@font-face {
  font-family: Pretendard-Medium;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Medium.woff2');
}

@font-face {
  font-family: Pretendard-SemiBold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2');
}

@font-face {
  font-family: Pretendard-Bold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Bold.woff2');
}

* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* With pagingEnabled, the snap point lands on FlashList's single wrapper.
   cpa5s6 is react-native-web's class hash for scroll-snap-align: start. */
[class*='cpa5s6'] > div > div {
  scroll-snap-align: start;
  scroll-snap-stop: always;
}

/* Switch ignores thumbColor while it is on. */
div:has(+ input[role='switch']:checked) {
  background-color: #fff !important;
}

/* Switch in the proportions of a phone's: the track, then the thumb. */
div:has(> input[role='switch']) {
  width: 48px !important;
  height: 28px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 14px !important;
}

div:has(+ input[role='switch']) {
  width: 24px !important;
  height: 24px !important;
  top: 2px;
  margin-left: 2px !important;
}

div:has(+ input[role='switch']:checked) {
  margin-left: -26px !important;
}

/* Yoga's default, which icons beside long text depend on. */
svg {
  flex-shrink: 0;
}

/* A drag is a gesture; it neither selects text nor picks up an image. */
img {
  -webkit-user-drag: none;
}

#root {
  user-select: none;
}
