// A zone is { name, offsetAt(instant) }. A "wall" time is a clock reading held as if it were UTC.
import { FixedOffsetZone, IANAZone } from 'luxon';
import { memoize } from '../Memoize.js';
import { DAY, MINUTE } from './Units.js';

// Shorter than the briefest clock change in use, Morocco's month of Ramadan.
const PERIOD = 28 * DAY;

// Some phones know a renamed zone only by its former name.
const FORMER_NAMES = new Map([
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev']
]);

// Intl is slow, so it is asked once a period, and a few more times to find a clock change.
function withCachedOffsets(zone) {
  const ask = instant => zone.offset(instant) * MINUTE;
  const offsetAtEdge = memoize(index => ask(index * PERIOD));

  const periodAt = memoize(index => {
    const before = offsetAtEdge(index);
    const after = offsetAtEdge(index + 1);
    let unchangedAt = index * PERIOD;
    let changedAt = unchangedAt + PERIOD;
    while (before !== after && changedAt - unchangedAt > MINUTE) {
      const middle = Math.floor((unchangedAt + changedAt) / 2 / MINUTE) * MINUTE;
      if (ask(middle) === before) unchangedAt = middle;
      else changedAt = middle;
    }
    return { before, after, changedAt };
  });

  return {
    name: zone.name,
    offsetAt(instant) {
      const period = periodAt(Math.floor(instant / PERIOD));
      return instant < period.changedAt ? period.before : period.after;
    }
  };
}

export const UTC = { name: 'UTC', offsetAt: () => 0 };

/** The zone with an IANA name or a name such as UTC+9, or null. Never the phone's own zone. */
export const zoneNamed = memoize(name => {
  if (/^(Etc\/)?(UTC|GMT|Z|Zulu)$/i.test(name)) return UTC;
  const zone = FixedOffsetZone.parseSpecifier(name) ?? IANAZone.create(name);
  if (zone.isValid) return withCachedOffsets(zone);
  return FORMER_NAMES.has(name) ? zoneNamed(FORMER_NAMES.get(name)) : null;
});

export const SEOUL = zoneNamed('Asia/Seoul');

export const toWall = (instant, zone) => instant + zone.offsetAt(instant);

/** As in RFC 5545, a time that is repeated or skipped by a clock change takes the offset before it. */
export function toInstant(wall, zone) {
  if (zone === UTC) return wall;
  const before = zone.offsetAt(wall - DAY);
  const after = zone.offsetAt(wall - before);
  return after !== before && zone.offsetAt(wall - after) === after ? wall - after : wall - before;
}

/** Days since 1970 on a zone's calendar. */
export const dayNumber = (instant, zone) => Math.floor((instant + zone.offsetAt(instant)) / DAY);

export const koreanDay = instant => dayNumber(instant, SEOUL);

/** The first instant from `from` on at which a Zulu clock reads `timeOfDay`. */
export const nextZuluTime = (from, timeOfDay) => from + ((((timeOfDay - from) % DAY) + DAY) % DAY);

/** The last instant up to `until` at which a zone's clock reads `timeOfDay`. */
export function lastLocalTime(until, timeOfDay, zone) {
  const wall = dayNumber(until, zone) * DAY + timeOfDay;
  const sameDay = toInstant(wall, zone);
  return sameDay <= until ? sameDay : toInstant(wall - DAY, zone);
}
