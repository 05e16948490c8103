/** What Today says about each of the alarm's problems, worst first, and the button that fixes it. */
export default [
  { problem: 'alarms', text: 'Alarms are off — to-dos will not ring', fix: 'Open settings' },
  {
    problem: 'planRefused',
    text: 'The system refused some alarms — they may not ring',
    fix: 'Try again',
  },
  {
    problem: 'doNotDisturb',
    text: 'Do Not Disturb is blocking alarms — they will be silent',
    fix: 'Allow alarms',
  },
  {
    problem: 'notifications',
    text: 'Notifications are off — alarms and Undo may not show',
    fix: 'Turn on',
  },
  {
    problem: 'fullScreen',
    text: 'Full-screen alarms are off — they will not cover the lock screen',
    fix: 'Turn on',
  },
  { problem: 'volume', text: 'The alarm volume is at its lowest', fix: 'Turn it up' },
  {
    problem: 'saveFailed',
    text: "Couldn't save a change — free some storage on this device",
    fix: 'Try again',
  },
];
