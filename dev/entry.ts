const MAX_PHONE_WIDTH = 600;

// A wide window gets the panel, whose frame loads this page again at phone width.
if (window.innerWidth <= MAX_PHONE_WIDTH) {
  void import('./main');
} else {
  void import('./panel/main');
}
