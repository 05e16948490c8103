import * as LocalAuthentication from 'expo-local-authentication';
import { AppState } from 'react-native';

const NO_WAY_TO_CHECK = ['not_enrolled', 'passcode_not_set'];

let prompting = false;

/** A passcode alone is enough, which isEnrolledAsync() would miss. */
export const canAuthenticate = async () =>
  (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE;

/** Resolves to 'passed', 'failed', or 'impossible' when the device has no passcode at all. */
export async function authenticate() {
  if (prompting) return 'failed';
  prompting = true;
  try {
    if (!(await canAuthenticate())) return 'impossible';
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: 'Unlock your to-dos',
      disableDeviceFallback: false,
    });
    if (result.success) return 'passed';
    return NO_WAY_TO_CHECK.includes(result.error) ? 'impossible' : 'failed';
  } catch {
    return 'failed';
  } finally {
    prompting = false;
  }
}

/** The prompt itself moves the app out of the foreground, which does not count as leaving. */
export function onLeaveAndReturn(onLeave, onReturn) {
  const events = AppState.addEventListener('change', (state) => {
    if (state === 'background' && !prompting) onLeave();
    if (state === 'active') onReturn();
  });
  return () => events.remove();
}
