import { MINUTE } from '../time/Units.js';
import { alarmState, ringTime } from './Answers.js';
import { MAX_RINGS, ringId } from './Queue.js';

// Long enough to cover the follow-ups.
const RINGING_SPAN = 20 * MINUTE;

/** The alarm that waits for Snooze or Dismiss, or null. A late one waits until its show-up. */
export const findRinging = (alarms, now) =>
  alarms.find(
    ({ fireAt, answer, isLate }) =>
      alarmState(fireAt, answer, now) === 'firing' &&
      (isLate || now - ringTime(fireAt, answer) < RINGING_SPAN)
  ) ?? null;

export const allowsRinging = ({ permission, isChannelBlocked }) =>
  permission === 'granted' && !isChannelBlocked;

/**
 * What can honestly be said of an alarm, as { name, at }. "set" and "snoozed" mean that the last arming
 * run scheduled it and read it back.
 */
export function alarmStatus({ key, fireAt, answer, isLate }, arming, now) {
  const { permission, rings } = arming;
  const state = alarmState(fireAt, answer, now);
  const at = ringTime(fireAt, answer);
  const ring = rings.get(ringId(state === 'snoozed' ? 'snooze' : 'alarm', key));

  if (state === 'dismissed') return { name: 'dismissed', at };
  if (state === 'firing') return { name: isLate ? 'late' : 'due', at };
  if (permission === null) return { name: 'setting', at };
  if (!allowsRinging(arming)) return { name: 'blocked', at };
  if (ring?.fireAt === at)
    return { name: !ring.isSet ? 'failed' : state === 'snoozed' ? 'snoozed' : 'set', at };

  const isBeyondQueue = rings.size === MAX_RINGS && at >= [...rings.values()].at(-1).fireAt;
  return { name: isBeyondQueue ? 'queued' : 'setting', at };
}
