const permission = (name) => `android.permission.${name}`;

module.exports = {
  settings: {
    package: 'app.alarmdo.reminder',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#1b7332',
    },
    // The to-dos are backed up. The alarm's plan and journal are in a folder that never is.
    allowBackup: true,
    // Libraries ask for these, for features that the app does not use.
    blockedPermissions: [
      permission('ACCESS_WIFI_STATE'),
      // With it, expo-audio would move a call to the loudspeaker when it sets its audio mode.
      permission('MODIFY_AUDIO_SETTINGS'),
      permission('READ_EXTERNAL_STORAGE'),
      permission('READ_MEDIA_IMAGES'),
      permission('WRITE_EXTERNAL_STORAGE'),
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // Android 8 is the first with java.time.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    './plugins/android/withDirectBoot',
    './plugins/android/withLatestIntent',
    './plugins/android/withNotificationIcon',
    './plugins/android/withStorageLimit',
  ],
};
