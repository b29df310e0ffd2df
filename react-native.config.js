module.exports = {
  dependencies: {
    // ML Kit's usage metrics cannot be turned off on iOS, which uses modules/image-classifier.
    '@react-native-ml-kit/image-labeling': { platforms: { ios: null } },
  },
};
