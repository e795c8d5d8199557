module.exports = {
  // Linked into android/ and ios/ by `npx react-native-asset`.
  assets: ['./src/assets/fonts'],
};
