const ADVICE = {
  signedOut: 'The helper is not signed in to iCloud; run "alarm-do-helper login".',
  otherAccount:
    'The helper is signed in to another iCloud account than before; to copy its to-dos there, run "alarm-do-helper upload".',
  zoneMissing:
    'The app\'s iCloud data was deleted; to put the to-dos back, run "alarm-do-helper upload".',
};

/** Why the last sync did not go through, and what the owner can do. */
export function whyNotSynced({ reason, message }, hasICloud) {
  if (!hasICloud) return 'iCloud is not set up for the helper; see "alarm-do-helper --help".';
  return ADVICE[reason] ?? `${message.replace(/\.$/, '')}.`;
}
