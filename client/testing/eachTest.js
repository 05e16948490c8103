/** Each test starts on a new phone on a Tuesday morning, and fails if it writes to the console. */
import { format } from 'node:util';
import { resetPhone } from './phone';

let logged;

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2031-05-06T08:00'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  resetPhone();
  logged = [];
  ['debug', 'log', 'info', 'warn', 'error'].forEach((level) => {
    console[level] = (...values) => logged.push(format(...values));
  });
});

afterEach(() => {
  jest.clearAllTimers();
  expect(logged).toEqual([]);
});
