const resolveWorklets = require('react-native-worklets/jest/resolver');

// The CommonJS build of the bottom sheet captures all of react-native in its
// worklets, which loads native modules. Metro uses the source, so Jest does too.
function selectBottomSheetSource(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: selectBottomSheetSource,
  });
