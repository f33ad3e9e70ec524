// Which standby and ground duties ring, and which duty a report entry belongs to.
import { endOf, POSSIBLE_REST } from './Connections.js';
import { earliest } from './Identity.js';
import { REPORT_REACH } from './Limits.js';

function silenceAfterWork(duties) {
  let lastToEnd = null;
  for (const duty of duties) {
    if (duty.type === 'report' || (duty.silence !== null && duty.silence !== 'follows')) continue;

    if (duty.type !== 'flight' && lastToEnd && duty.depUtc - endOf(lastToEnd) < POSSIBLE_REST) {
      duty.silence = 'follows';
      duty.follows = lastToEnd;
    }
    if (!lastToEnd || endOf(duty) >= endOf(lastToEnd)) lastToEnd = duty;
  }
}

/** Gives the duties without the report entries that became another duty's report time. */
export function settleGroundDuties(entries) {
  silenceAfterWork(entries);

  let next = null;
  let hasLoneReport = false;
  for (let index = entries.length - 1; index >= 0; index--) {
    const entry = entries[index];
    if (entry.type !== 'report') {
      if (entry.silence === null) next = entry;
    } else if (next && next.depUtc - entry.depUtc <= REPORT_REACH) {
      next.reportUtc = earliest(next.reportUtc, entry.depUtc);
    } else {
      entry.type = 'ground';
      hasLoneReport = true;
    }
  }

  if (hasLoneReport) silenceAfterWork(entries);
  return entries.filter(entry => entry.type !== 'report');
}
