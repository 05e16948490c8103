export default [
  'It works through your own iCloud, so it needs an iPhone build of this app with iCloud sync.',
  'Install the helper on your computer. The project’s docs/helper.md has each step.',
  'Run “alarm-do-helper login” and sign in with the iPhone’s Apple Account.',
  'Run “alarm-do-helper --help” and paste the configuration into your assistant.',
  'A to-do added there rings only after this app has synced, so open the app before it is due.',
];
