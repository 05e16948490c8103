/** What will ring, and when. docs/alarm-contract.md describes the plan. */
import { ALL_WEEKDAYS } from './records.js';
import { repeats, uncompletedAfter } from './schedule.js';
import { playableSound } from './sounds.js';
import { dateOf, toMs } from './time.js';

function repeatOf(todo, completions) {
  const completed = [];
  // All that History still holds, since the clock may go back any distance.
  completions.forEach(({ occurrenceAt, undoneAt }) => undoneAt ?? completed.push(occurrenceAt));
  return {
    timeOfDay: todo.timeOfDay,
    weekdays: todo.repeatKind === 'daily' ? ALL_WEEKDAYS : todo.weekdays,
    startDate: dateOf(todo.dueAt),
    skipDate: todo.skipDate,
    completed,
  };
}

export function buildPlan(active, completionsOf, settings) {
  return {
    morningTime: settings.morningTime,
    alarms: active.map(({ record: todo, occurrenceAt, snoozedUntil }) => ({
      todoId: todo.id,
      title: todo.title,
      soundId: playableSound(todo.soundId, settings.defaultSoundId),
      occurrenceAt,
      snoozedUntil,
      repeat: repeats(todo) ? repeatOf(todo, completionsOf(todo.id)) : null,
    })),
  };
}

/** The soonest `count` rings of aligned to-dos that are in ring order. A due ring counts. */
export function soonestRings(active, completionsOf, count) {
  const rings = active
    .slice(0, count)
    .map(({ record, ringFor, fireMs }) => ({ todo: record, occurrenceAt: ringFor, fireMs }));
  for (let index = 0; index < Math.min(count, rings.length); index += 1) {
    const { todo } = rings[index];
    if (repeats(todo)) {
      const occurrenceAt = uncompletedAfter(
        todo,
        completionsOf(todo.id),
        rings[index].occurrenceAt
      );
      const fireMs = toMs(occurrenceAt);
      let place = rings.length;
      while (place > index + 1 && rings[place - 1].fireMs > fireMs) place -= 1;
      rings.splice(place, 0, { todo, occurrenceAt, fireMs });
    }
  }
  return rings.slice(0, count);
}
