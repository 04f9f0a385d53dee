html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* react-native-safe-area-context measures the insets on this element. */
body.framed > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}
