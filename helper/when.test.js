import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTime, readWeekday } from './when.js';

process.env.TZ = 'America/New_York';

test('other spellings of a time mean the same', () => {
  [
    '2031-05-06T09:30',
    '  2031-05-06t09:30:45.123 ',
    '2031-05-06 9:30',
    '2031-5-6   09:30:00',
    '2031/05/06 9:30 a.m.',
    '2031.05.06 09:30',
    '2031‑05‑06T09:30',
    'May 6th, 2031 at 9:30 AM',
    'Tuesday, 06 MAY 2031, 09:30',
    '6-May-2031 9:30am',
    '2031年5月6日9:30',
    '２０３１－０５－０６Ｔ０９：３０',
    '\u200f٢٠٣١-٠٥-٠٦ ٠٩:٣٠',
    '२०३१-०५-०६ ०९:३०',
    '2031-05-06T13:30Z',
    '2031-05-06T13:30:00.000z',
    '2031-05-06T09:30:00-04:00',
    '2031-05-06T19:00+0530',
    '2031-05-06 15:30 +02',
    '2031-05-06 15:30 UTC+2',
    '2031-05-07T01:30+12:00',
    'Tue, 06 May 2031 13:30:00 GMT',
  ].forEach((text) => assert.equal(readTime(text), '2031-05-06T09:30', text));
});

test('times that could be misread', () => {
  Object.entries({
    '2031-05-06 12am': '2031-05-06T00:00',
    '2031-05-06 12:15 pm': '2031-05-06T12:15',
    '2031-05-06 9 PM': '2031-05-06T21:00',
    '25.12.2031 08:00': '2031-12-25T08:00',
    '12/25/2031 08:00': '2031-12-25T08:00',
    '5/5/2031 08:00': '2031-05-05T08:00',
    'Sept. 3, 2031 08:00': '2031-09-03T08:00',
    'March 1 2031 08:00': '2031-03-01T08:00',
    '2031-03-09T02:30': '2031-03-09T02:30',
    '2031-01-06T14:30+00:10': '2031-01-06T09:20',
    '2032-02-29T09:00': '2032-02-29T09:00',
  }).forEach(([text, wall]) => assert.equal(readTime(text), wall, text));
});

test('anything else is refused with its cause, and with what to send', () => {
  Object.entries({
    '2031-05-06': /has no time of day/,
    'May 6, 2031': /has no time of day/,
    '05/06/2031 09:30': /could mean 2031-06-05 or 2031-05-06/,
    'Monday 6 May 2031 09:30': /is a Tuesday, not a Monday/,
    '2031-02-29T09:00': /real time/,
    '2031-13-01T09:00': /real time/,
    '2031-05-06T24:00': /real time/,
    '2031-05-06T09:60': /real time/,
    '2031-05-06 13:00 pm': /real time/,
    '2031-05-06T09:30+25:00': /real time/,
    '31-05-06 09:30': /real time/,
    'tomorrow 9am': /real time/,
    '2031-05-06 09:30 PST': /not a date with a time/,
    '09:30': /not a date with a time/,
    '': /not a date with a time/,
    [' '.repeat(1e6)]: /too long/,
  }).forEach(([text, cause]) => {
    assert.throws(() => readTime(text), cause, text.trim());
    assert.throws(() => readTime(text), /such as 2031-05-06T09:30/);
  });
});

test('a weekday is read from its name or number, unless that is ambiguous', () => {
  [2, '2', '٢', 'tu', ' TUE ', 'Tues.', 'tuesdays'].forEach((value) =>
    assert.equal(readWeekday(value), 'Tuesday')
  );
  assert.equal(readWeekday(7), 'Sunday');
  [0, 8, 't', '', 'someday', null].forEach((value) => assert.equal(readWeekday(value), value));
});
