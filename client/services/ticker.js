import { AppState } from 'react-native';
import startTimer from './timer';

/** Timers stall while a computer sleeps and know nothing of a changed clock, so none is long. */
const LONGEST_WAIT = 31_000;

/** Moves the store along with the clock, and refreshes it on each return to the app. */
export default function startTicker(store) {
  let cancel = () => {};
  let zoneOffset = new Date().getTimezoneOffset();

  function wake() {
    const previous = zoneOffset;
    zoneOffset = new Date().getTimezoneOffset();
    if (zoneOffset === previous) store.advance();
    else store.refresh();
  }

  function arm() {
    cancel();
    const delay = store.getSnapshot().nextChangeMs - Date.now();
    cancel = startTimer(wake, Math.max(0, Math.min(delay, LONGEST_WAIT)));
  }

  arm();
  const unsubscribe = store.subscribe(arm);
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') store.refresh();
    else arm();
  });
  return () => {
    unsubscribe();
    appState.remove();
    cancel();
  };
}
