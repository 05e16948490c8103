/**
 * When Undo revives an app that is still in Recents, its link arrives before JavaScript listens.
 * Keeping it as the activity's intent lets Linking.getInitialURL() find it.
 */
const { withMainActivity } = require('expo/config-plugins');
const replaceOnce = require('./replaceOnce');

const CLASS = 'class MainActivity : ReactActivity() {';
const WITH_OVERRIDE = `${CLASS}
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }
`;

module.exports = (config) =>
  withMainActivity(config, (mod) => ({
    ...mod,
    modResults: replaceOnce(mod.modResults, CLASS, WITH_OVERRIDE),
  }));
