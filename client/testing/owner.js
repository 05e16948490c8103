/** What the owner does with the whole app. Each step returns once the app has come to rest. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DEVICE_PREFIX, encode } from '../../core/storedFormat';
import App from '../App';
import { STRAY_TAP_MS } from '../constants/motion';
import phone from './phone';

export const SECOND = 1000;

export const step = (action) =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const waitUntil = (time) => wait(Date.parse(`2031-05-06T${time}`) - Date.now());

export const storeOnDevice = (name, value) =>
  phone.storage.data.set(DEVICE_PREFIX + name, encode({ value }));

export async function launch({ firstRun = false } = {}) {
  if (!firstRun) storeOnDevice('permissionsAsked', true);
  phone.running = true;
  render(<App />);
  await wait(0);
  await wait(0);
}

export async function kill() {
  phone.running = false;
  screen.unmount();
  await wait(0);
}

export const leave = () => step(() => phone.setAppState('background'));
export const comeBack = () => step(() => phone.setAppState('active'));

export const button = (name) => screen.getByRole('button', { name });
export const press = (name) => step(() => fireEvent.press(button(name)));
export const type = (text) =>
  step(() => fireEvent.changeText(screen.getByLabelText('Title'), text));

/** Adds a to-do for 8:05, the Editor's first offer. */
export async function add(title) {
  await press('Add');
  await type(title);
  await press('Save');
}

export async function answer(label) {
  await wait(STRAY_TAP_MS);
  await press(new RegExp(`^${label},`));
}
