/** Each test starts on a new phone on a Tuesday morning, and fails if it writes to the console. */
import { format } from 'node:util';
import phone, { resetPhone } from './phone';

// react-native-modal-datetime-picker still passes this prop. Only development builds warn of it.
const KNOWN = /^DateTimePicker: `onChange` is deprecated/;

let logged;

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2031-05-06T08:00'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.clearAllMocks();
  // The app's modules outlive a test, and would go on waiting for its prompt.
  if (phone.biometrics.isPrompting()) phone.biometrics.settle('app_cancel');
  resetPhone();
  logged = [];
  ['debug', 'log', 'info', 'warn', 'error'].forEach((level) => {
    console[level] = (...values) => logged.push(format(...values));
  });
});

afterEach(() => {
  jest.clearAllTimers();
  expect(logged.filter((line) => !KNOWN.test(line))).toEqual([]);
});
