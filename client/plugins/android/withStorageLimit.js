/** AsyncStorage allows 6 MB by default. 2,000 to-dos and 10,000 completions need about 10. */
const { withGradleProperties } = require('expo/config-plugins');

const LIMIT = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' };

module.exports = (config) =>
  withGradleProperties(config, (mod) => ({
    ...mod,
    modResults: [...mod.modResults.filter(({ key }) => key !== LIMIT.key), LIMIT],
  }));
