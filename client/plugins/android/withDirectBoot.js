/** Holds React Native's start back while the phone has not been unlocked. See ReactStartup.kt. */
const { withMainActivity, withMainApplication } = require('expo/config-plugins');
const replaceOnce = require('./replaceOnce');

const STARTUP = 'app.alarmdo.bridge.ReactStartup';
const CONFIGURATION_CHANGED =
  'ApplicationLifecycleDispatcher.onConfigurationChanged(this, newConfig)';
const CREATE_DELEGATE = 'override fun createReactActivityDelegate(): ReactActivityDelegate {';

function holdStartBack(file) {
  const held = replaceOnce(
    file,
    /loadReactNative\(this\)\s+ApplicationLifecycleDispatcher\.onApplicationCreate\(this\)/,
    `${STARTUP}.runOrWait(this) {
      loadReactNative(this)
      ApplicationLifecycleDispatcher.onApplicationCreate(this)
    }`
  );
  return replaceOnce(
    held,
    CONFIGURATION_CHANGED,
    `if (!${STARTUP}.isWaiting) ${CONFIGURATION_CHANGED}`
  );
}

// ReactActivity's constructor makes the delegate, which is the first thing to need React Native.
const startInActivity = (file) =>
  replaceOnce(file, CREATE_DELEGATE, `${CREATE_DELEGATE}\n    ${STARTUP}.runIfWaiting()`);

module.exports = (config) =>
  withMainActivity(
    withMainApplication(config, (mod) => ({ ...mod, modResults: holdStartBack(mod.modResults) })),
    (mod) => ({ ...mod, modResults: startInActivity(mod.modResults) })
  );
