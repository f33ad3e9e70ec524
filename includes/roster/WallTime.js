import { memoize } from '../Memoize.js';
import { HOUR, MINUTE, SECOND } from '../time/Units.js';
import { SEOUL, UTC } from '../time/Zones.js';

// jCal's "T09:00:00Z", and "T09:00:Z", which is what it makes of a time without seconds.
const CLOCK = /^T([01]\d|2[0-3]):([0-5]\d):([0-5]\d|60)?(Z?)$/;

const readDate = memoize(text => {
  const midnight = Date.parse(`${text}T00:00:00Z`);
  // Date rolls 30 February over into March.
  return new Date(midnight).getUTCDate() === Number(text.slice(8)) ? midnight : null;
});

const readClock = memoize(text => {
  if (text === '' || text === 'T::') return { sinceMidnight: 0, isDate: true, zone: SEOUL };
  const match = CLOCK.exec(text);
  if (!match) return null;
  const sinceMidnight = match[1] * HOUR + match[2] * MINUTE + (match[3] ?? 0) * SECOND;
  return { sinceMidnight, isDate: false, zone: match[4] ? UTC : null };
});

/**
 * A jCal date or date-time as { wall, zone, isDate }, or null when it is impossible.
 * Dates are Korean dates. A time that names no zone has a null zone.
 */
export function readWallTime(value, namedZone = null) {
  if (typeof value !== 'string') return null;
  const midnight = readDate(value.slice(0, 10));
  const clock = readClock(value.slice(10));
  if (midnight === null || clock === null) return null;
  return { wall: midnight + clock.sinceMidnight, zone: clock.zone ?? namedZone, isDate: clock.isDate };
}
