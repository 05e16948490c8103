const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const ICON_FONT =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
const SMALL_ICON_FONT = path.join(__dirname, 'generated', 'icons.ttf');

// The whole font is 1.3 MB, of which the app draws a few kilobytes.
execFileSync(process.execPath, [
  path.join(__dirname, '../scripts/icons/subsetFont.js'),
  require.resolve(ICON_FONT),
  SMALL_ICON_FONT,
]);

const config = getDefaultConfig(__dirname);
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === ICON_FONT ? SMALL_ICON_FONT : name, platform);

module.exports = config;
