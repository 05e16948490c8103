/** Everything outside the app's JavaScript. It lasts for one test, across any number of launches. */
import { createMemoryStorage } from '../../core/testing/memoryStorage';
import createBiometrics from './biometrics';
import createDateDialog from './dateDialog';
import createEmitter from './emitter';
import createNotificationCentre from './notificationCentre';
import createSpeaker from './speaker';
import createSystemAlarm from './systemAlarm';

const phone = {};

function createStorage() {
  const storage = createMemoryStorage();
  return Object.assign(storage, {
    getItem: async (key) => storage.data.get(key) ?? null,
    setItem: (key, text) => storage.multiSet([[key, text]]),
    removeItem: (key) => storage.multiRemove([key]),
  });
}

export function resetPhone() {
  const events = createEmitter();

  function setAppState(state) {
    if (state === phone.appState) return;
    phone.appState = state;
    events.emit('change', state);
  }

  function openLink(url) {
    if (phone.running) events.emit('url', { url });
    else phone.initialUrl = url;
  }

  const notifications = createNotificationCentre({
    openLink,
    isInFront: () => phone.appState === 'active',
  });
  Object.assign(phone, {
    events,
    running: false,
    appState: 'active',
    setAppState,
    initialUrl: null,
    reloads: 0,
    hiddenInSwitcher: false,
    locale: 'en-US',
    /** The first weekday counts from Sunday. */
    calendar: { uses24hourClock: false, firstWeekday: 1 },
    storage: createStorage(),
    notifications,
    alarm: createSystemAlarm(notifications),
    speaker: createSpeaker(),
    dateDialog: createDateDialog(),
    biometrics: createBiometrics(setAppState),
  });
}

resetPhone();

export default phone;
