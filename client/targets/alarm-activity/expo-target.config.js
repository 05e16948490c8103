/** The widget extension that draws the live activity. `_shared/` is compiled into the app too. */
module.exports = (config) => ({
  type: 'widget',
  name: 'AlarmActivity',
  displayName: config.name,
  bundleIdentifier: '.activity',
  deploymentTarget: config.ios.deploymentTarget,
  frameworks: ['AlarmKit'],
});
