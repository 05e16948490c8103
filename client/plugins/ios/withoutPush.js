const { withBaseMod } = require('expo/config-plugins');

/** Takes out the push entitlement that expo-notifications adds. Every notification here is local. */
module.exports = function withoutPush(config) {
  return withBaseMod(config, {
    platform: 'ios',
    mod: 'entitlements',
    // Letting the other plugins go first makes their order in the app's config irrelevant.
    async action({ modRequest: { nextMod, ...modRequest }, ...rest }) {
      const result = await nextMod({ ...rest, modRequest });
      delete result.modResults['aps-environment'];
      return result;
    },
  });
};
