const withAlarmSounds = require('../plugins/ios/withAlarmSounds');
const withoutPush = require('../plugins/ios/withoutPush');

const iCloudContainer = process.env.ALARM_DO_ICLOUD_CONTAINER?.trim() || undefined;
const appleTeamId = process.env.ALARM_DO_APPLE_TEAM?.trim() || undefined;

if (iCloudContainer && !iCloudContainer.startsWith('iCloud.')) {
  throw new Error(
    `ALARM_DO_ICLOUD_CONTAINER is "${iCloudContainer}", but a container's id starts with "iCloud."`
  );
}

module.exports = {
  settings: {
    bundleIdentifier: 'app.alarmdo.reminder',
    appleTeamId,
    // AlarmKit came with 26.0, but its custom sounds and its own Stop button need 26.1.
    deploymentTarget: '26.1',
    infoPlist: {
      NSAlarmKitUsageDescription: 'Your to-dos ring as alarms, even in silent mode and Focus.',
      NSSupportsLiveActivities: true,
      // By default a phone restored from a backup would have no to-dos.
      RCTAsyncStorageExcludeFromBackup: false,
    },
    entitlements: iCloudContainer && {
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': [iCloudContainer],
    },
  },
  plugins: ['@bacons/apple-targets', withAlarmSounds, withoutPush],
  // Inline modules compile into the app's own target, where iOS looks for the alarm's intent.
  experiments: { inlineModules: { watchedDirectories: ['native'] } },
  extra: { iCloudContainer },
};
