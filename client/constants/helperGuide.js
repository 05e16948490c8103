export default [
  'Use an iPhone build of this app that has iCloud turned on.',
  'On your computer, install alarm-do-helper from the Alarm Do Reminder project.',
  'Run “alarm-do-helper login” and sign in with the same Apple Account.',
  'Run “alarm-do-helper --help” and paste the configuration into your assistant.',
  'Open this app. A to-do from the assistant rings once the phone has synced.',
];
