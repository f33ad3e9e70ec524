// Remembers, for each show-up ahead, when the user is or was warned of it: { [key]: { at, isLate } }.
// An alarm time that is past with no warning on record was put there by a change, and is told at once.
import { refTo } from '../roster/DutyRefs.js';

const keyOf = duty => `${refTo(duty).label}@${duty.showUpUtc}`;

export function toldLateAt(ledger, duty) {
  const warning = ledger[keyOf(duty)];
  return warning?.isLate ? warning.at : null;
}

/** The ledger after an arming run, and the duties that the user must be told of now. */
export function reviewLedger(previous, duties, isArmed, now) {
  const ledger = {};
  const late = [];

  for (const duty of duties) {
    if (!duty.alarmEnabled || duty.showUpUtc <= now) continue;
    if (isArmed(duty)) {
      ledger[keyOf(duty)] = { at: duty.fireAtUtc, isLate: false };
    } else if (duty.fireAtUtc <= now) {
      const warning = previous[keyOf(duty)];
      const wasWarned = warning?.at <= now;
      ledger[keyOf(duty)] = wasWarned ? warning : { at: now, isLate: true };
      if (!wasWarned) late.push(duty);
    }
  }
  return { ledger, late };
}
