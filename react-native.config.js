module.exports = {
  dependencies: {
    // On Android it wraps Google Maps, which needs an API key and contacts Google.
    'react-native-maps': { platforms: { android: null } },
    '@maplibre/maplibre-react-native': { platforms: { ios: null } },
  },
};
