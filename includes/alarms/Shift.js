import { Refusal } from '../Refusal.js';
import { HOUR, MINUTE } from '../time/Units.js';
import { nextZuluTime } from '../time/Zones.js';
import { alarmState, ringTime } from './Answers.js';

// iOS ends a live activity after this long.
const LIVE_ACTIVITY_LIFE = 8 * HOUR;

export function shiftTimes(takeoffTimeOfDay, leadMin, now) {
  const takeoffUtc = nextZuluTime(now, takeoffTimeOfDay);
  return { takeoffUtc, fireAtUtc: takeoffUtc - leadMin * MINUTE };
}

export function createShift(takeoffTimeOfDay, leadMin, now) {
  const times = shiftTimes(takeoffTimeOfDay, leadMin, now);
  if (times.fireAtUtc <= now) throw new Refusal('shiftInPast', 'The alarm time has passed', times);
  return { id: `shift/${now}`, leadMin, answer: null, ...times };
}

export const wantsLiveActivity = (shift, now) =>
  shift !== null &&
  alarmState(shift.fireAtUtc, shift.answer, now) !== 'dismissed' &&
  Math.abs(ringTime(shift.fireAtUtc, shift.answer) - now) <= LIVE_ACTIVITY_LIFE;
