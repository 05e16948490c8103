/** Everything that a screen reads, at one moment. */
import { TEST_ALARM_ID } from './alarmLink.js';
import { completedToday, history, ringingBefore, upcoming } from './lists.js';
import { playableSound } from './sounds.js';
import { toMs, toWall } from './time.js';

function testRing(testMs, settings) {
  return {
    todoId: TEST_ALARM_ID,
    title: 'Test alarm',
    occurrenceAt: toWall(testMs),
    fireMs: testMs,
    soundId: playableSound(settings.defaultSoundId),
  };
}

export function takeSnapshot({ repository, agenda, link }, now) {
  const active = agenda.active();
  const settings = repository.settings();
  const alarm = link.status();
  const due = ringingBefore(active, now.ms + 1);
  const testMs = alarm.testAt ? toMs(alarm.testAt) : Infinity;

  const ringing = due
    .filter((todo) => link.quietUntilMs(todo) <= now.ms)
    .map((todo) => ({
      todoId: todo.id,
      title: todo.title,
      occurrenceAt: todo.ringFor,
      fireMs: Math.max(todo.fireMs, link.quietUntilMs(todo)),
      soundId: playableSound(todo.record.soundId, settings.defaultSoundId),
    }));
  if (testMs <= now.ms) ringing.push(testRing(testMs, settings));

  const changesAt = [
    now.tomorrowMs,
    agenda.validUntilMs(),
    active[due.length]?.fireMs,
    testMs,
    ...due.map(link.quietUntilMs),
  ];

  return {
    now,
    active,
    ringing,
    upcoming: upcoming(active, now),
    completedToday: completedToday(repository, now),
    /** Long, so it is listed only for a screen that asks. */
    readHistory: () => history(repository, now),
    completionsOf: repository.completionsOf,
    settings,
    device: repository.device(),
    asideCount: repository.asideCount(),
    alarm,
    /** When the clock alone will next change any of this. */
    nextChangeMs: Math.min(...changesAt.filter((ms) => ms > now.ms)),
  };
}
