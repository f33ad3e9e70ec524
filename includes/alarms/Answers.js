// Snooze and Dismiss, for every kind of alarm.
// An answer is { at, rangAt, snoozedUntil, snoozeCount }; snoozedUntil is null once dismissed.
import { MINUTE, SECOND } from '../time/Units.js';

const SNOOZE = 5 * MINUTE;

/** iOS rounds a trigger down to the second, so times that we choose are whole seconds. */
export const wholeSecondAfter = (now, span) => Math.ceil((now + span) / SECOND) * SECOND;

/** Gives `previous` itself for a response that was handled already: phones may deliver one twice. */
export function answerRing(previous, { action, rangAt, now }) {
  const endsSnooze = action === 'dismiss' && previous?.snoozedUntil && rangAt === previous.rangAt;
  if (previous && rangAt <= previous.rangAt && !endsSnooze) return previous;

  const isSnooze = action === 'snooze';
  return {
    at: Math.max(now, rangAt),
    rangAt,
    snoozedUntil: isSnooze ? wholeSecondAfter(now, SNOOZE) : null,
    snoozeCount: (previous?.snoozeCount ?? 0) + (isSnooze ? 1 : 0)
  };
}

export const isAnswered = (answer, ringAt) => Boolean(answer) && answer.at >= ringAt;

/** When an alarm next rings, or last rang: its own time, unless that was snoozed. */
export const ringTime = (fireAt, answer) =>
  isAnswered(answer, fireAt) ? (answer.snoozedUntil ?? fireAt) : fireAt;

/** scheduled, firing, snoozed or dismissed. */
export function alarmState(fireAt, answer, now) {
  if (!isAnswered(answer, fireAt)) return fireAt > now ? 'scheduled' : 'firing';
  if (answer.snoozedUntil === null) return 'dismissed';
  return answer.snoozedUntil > now ? 'snoozed' : 'firing';
}
