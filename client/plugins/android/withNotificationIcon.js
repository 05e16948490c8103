/** One icon and colour for the alarm's notifications and for those of expo-notifications. */
const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const DEFAULTS = {
  'expo.modules.notifications.default_notification_icon': '@drawable/alarm_icon',
  'expo.modules.notifications.default_notification_color': '@color/alarm_accent',
};

async function copyIcon(mod) {
  const { projectRoot, platformProjectRoot } = mod.modRequest;
  // At this density, 96 pixels are the 24 dp of a status bar icon.
  const folder = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
  await fs.mkdir(folder, { recursive: true });
  await fs.copyFile(
    path.join(projectRoot, 'assets/notification-icon.png'),
    path.join(folder, 'alarm_icon.png')
  );
  return mod;
}

function setDefaults(mod) {
  const application = getMainApplicationOrThrow(mod.modResults);
  for (const [name, resource] of Object.entries(DEFAULTS)) {
    addMetaDataItemToMainApplication(application, name, resource, 'resource');
  }
  return mod;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', copyIcon]), setDefaults);
