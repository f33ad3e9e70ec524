// An alarm is something that wakes the user: { key, kind, fireAt, answer }, with its duty or shift.
// A ring is one notification for it: { id, fireAt, alarm }.
import { DAY, MINUTE } from '../time/Units.js';
import { isAnswered } from './Answers.js';
import { toldLateAt } from './Ledger.js';

export const MAX_RINGS = 60;
const FOLLOW_UP_DELAYS = [5 * MINUTE, 10 * MINUTE, 15 * MINUTE];
// Follow-ups for every alarm would leave room for only 15 duties.
const ALARMS_WITH_FOLLOW_UPS = 5;

const byTime = (a, b) => a.fireAt - b.fireAt;

export const ringId = (role, key) => `${role}/${key}`;

export const dutyAlarmKey = duty => `duty/${duty.id}`;

export function dutyAlarm(duty, ledger, now) {
  const lateAt = duty.fireAtUtc <= now ? toldLateAt(ledger, duty) : null;
  return {
    key: dutyAlarmKey(duty),
    kind: 'duty',
    fireAt: lateAt ?? duty.fireAtUtc,
    isLate: lateAt !== null,
    answer: duty.choice?.answer,
    duty
  };
}

export const shiftAlarm = shift => ({
  key: shift.id,
  kind: 'shift',
  fireAt: shift.fireAtUtc,
  answer: shift.answer,
  shift
});

export const testAlarm = test => ({
  key: test.id,
  kind: 'test',
  fireAt: test.fireAtUtc,
  answer: test.answer
});

/** Every alarm that is switched on and could still ring. */
export function listAlarms({ duties, shift = null, test = null, ledger = {} }, now) {
  const alarms = duties
    .filter(duty => duty.alarmEnabled && duty.depUtc > now - DAY)
    .map(duty => dutyAlarm(duty, ledger, now));
  if (shift) alarms.push(shiftAlarm(shift));
  if (test) alarms.push(testAlarm(test));
  return alarms;
}

const followUpsOf = ring =>
  FOLLOW_UP_DELAYS.map((delay, index) => ({
    id: ringId(`again${index + 1}`, ring.id),
    fireAt: ring.fireAt + delay,
    alarm: ring.alarm
  }));

/** The nearest rings, soonest first. */
export function wantedRings(alarms, { repeatUntilDismissed }, now) {
  const from = now - (repeatUntilDismissed ? FOLLOW_UP_DELAYS.at(-1) : 0);
  const rings = [];
  const addRing = (role, fireAt, alarm) => {
    if (fireAt >= from && !isAnswered(alarm.answer, fireAt))
      rings.push({ id: ringId(role, alarm.key), fireAt, alarm });
  };
  for (const alarm of alarms) {
    addRing('alarm', alarm.fireAt, alarm);
    if (alarm.answer?.snoozedUntil) addRing('snooze', alarm.answer.snoozedUntil, alarm);
  }
  rings.sort(byTime);

  const repeated = repeatUntilDismissed ? rings.filter(ring => ring.alarm.kind !== 'test') : [];
  const followUps = repeated.slice(0, ALARMS_WITH_FOLLOW_UPS).flatMap(followUpsOf);
  const nearest = list => list.filter(ring => ring.fireAt >= now).slice(0, MAX_RINGS);
  return nearest([...nearest(rings), ...followUps].sort(byTime));
}
