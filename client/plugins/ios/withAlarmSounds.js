const { readdirSync } = require('node:fs');
const path = require('node:path');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const SOUNDS = 'assets/sounds';

/** Puts the sounds at the top of the app's bundle, where AlarmKit finds them by name. */
module.exports = function withAlarmSounds(config) {
  return withXcodeProject(config, (mod) => {
    const { projectName, projectRoot } = mod.modRequest;
    readdirSync(path.join(projectRoot, SOUNDS))
      .filter((name) => name.endsWith('.wav'))
      .forEach((name) => {
        IOSConfig.XcodeUtils.addResourceFileToGroup({
          filepath: `../${SOUNDS}/${name}`,
          groupName: projectName,
          isBuildFile: true,
          project: mod.modResults,
        });
      });
    return mod;
  });
};
