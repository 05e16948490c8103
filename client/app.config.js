const android = require('./config/android');
const ios = require('./config/ios');
const { version } = require('../package.json');

module.exports = {
  name: 'Alarm Do Reminder',
  slug: 'alarm-do-reminder',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: android.settings,
  ios: ios.settings,
  web: { favicon: './assets/favicon.png' },
  experiments: ios.experiments,
  extra: ios.extra,
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#ffffff',
        dark: { image: './assets/splash.png', backgroundColor: '#333333' },
      },
    ],
    // The app only plays sound, and only in front: it needs no microphone and no media service.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your to-dos.' }],
    ...android.plugins,
    ...ios.plugins,
  ],
};
