// An alarm is something that wakes the user: { key, kind, fireAt, answer }, with its duty or shift.
// A ring is one notification for it: { id, fireAt, alarm }.
import { refTo } from '../roster/DutyRefs.js';
import { DAY, MINUTE } from '../time/Units.js';
import { isAnswered } from './Answers.js';

// iOS keeps 64 pending notifications.
export const MAX_RINGS = 60;

const FOLLOW_UP_DELAYS = [5 * MINUTE, 10 * MINUTE, 15 * MINUTE];
// Follow-ups for every alarm would leave room for only 15 duties.
const ALARMS_WITH_FOLLOW_UPS = 5;

const byTime = (a, b) => a.fireAt - b.fireAt;

export const dutyAlarmKey = duty => `duty/${duty.id}`;

export const ringId = (role, key) => `${role}/${key}`;

/** What a notification carries, to find its alarm again. */
export const addressOf = alarm => ({
  kind: alarm.kind,
  ...(alarm.duty ? refTo(alarm.duty) : { id: alarm.key })
});

/** Every alarm that is switched on and could still ring. */
export function listAlarms({ duties, shift = null, test = null }, now) {
  const alarms = duties
    .filter(duty => duty.alarmEnabled && duty.depUtc > now - DAY)
    .map(duty => ({
      key: dutyAlarmKey(duty),
      kind: 'duty',
      fireAt: duty.fireAtUtc,
      answer: duty.choice?.answer,
      duty
    }));
  if (shift)
    alarms.push({ key: shift.id, kind: 'shift', fireAt: shift.fireAtUtc, answer: shift.answer, shift });
  if (test) alarms.push({ key: test.id, kind: 'test', fireAt: test.fireAtUtc, answer: test.answer });
  return alarms;
}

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
  const followUps = repeated
    .slice(0, ALARMS_WITH_FOLLOW_UPS)
    .flatMap(ring =>
      FOLLOW_UP_DELAYS.map((delay, index) => ({
        ...ring,
        id: ringId(`again${index + 1}`, ring.id),
        fireAt: ring.fireAt + delay
      }))
    );

  const nearest = list => list.filter(ring => ring.fireAt >= now).slice(0, MAX_RINGS);
  return nearest([...nearest(rings), ...followUps].sort(byTime));
}
