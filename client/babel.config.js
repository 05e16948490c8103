module.exports = {
  // A browser has no UI thread to copy functions to, and the copies would add 400 KB to its bundle.
  // So each useAnimatedStyle lists its dependencies.
  presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
};
