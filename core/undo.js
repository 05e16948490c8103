/** The one rule behind every way to undo: the swipe, the bar, the row's action, the notification. */
import { UNDO_DELAY, undoneEarly } from './align.js';
import { revise } from './records.js';
import { Refusal } from './refusal.js';
import { repeats } from './schedule.js';
import { HOUR, toInstant, toMs } from './time.js';

const UNDO_WINDOW = 168 * HOUR;

/** The last moment at which a completion can be undone. */
export const undoDeadlineMs = (completion) => toMs(completion.completedAt) + UNDO_WINDOW;

/** Why a completion cannot be undone now, or null if it can. */
export function undoObstacle(todo, completion, now) {
  if (todo?.status === 'deleted' || (completion && !todo)) {
    return 'That to-do was deleted, so it cannot be undone';
  }
  if (!completion) return 'That completion is no longer in History';
  if (completion.undoneAt) return 'That completion was already undone';
  if (now.ms > undoDeadlineMs(completion)) return 'Completions can be undone for 7 days only';
  return null;
}

/** Returns the records to write, the deciding one first. */
export function undo(aligned, completion, now) {
  const obstacle = undoObstacle(aligned, completion, now);
  if (obstacle) throw new Refusal('undo', obstacle);

  const todo = aligned.record;
  const undone = revise(completion, { undoneAt: now.instant }, now.instant);
  const { occurrenceAt } = completion;
  const withTodo = (changes) => [undone, revise(todo, changes, now.instant)];

  if (repeats(todo)) {
    // A record that never caught up with its Stop would open the past occurrence again.
    const behind = todo.occurrenceAt <= occurrenceAt && occurrenceAt < aligned.occurrenceAt;
    return behind && !undoneEarly(undone)
      ? withTodo({ occurrenceAt: aligned.occurrenceAt, snoozedUntil: null })
      : [undone];
  }
  if (occurrenceAt !== todo.dueAt) return [undone];
  const snoozedUntil = undoneEarly(undone) ? null : toInstant(now.ms + UNDO_DELAY);
  return withTodo({ status: 'active', snoozedUntil });
}
