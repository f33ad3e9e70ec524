// Words for dates, duties and faults. Day and month names are ours, since Intl's differ by platform.
import { localDay, localZone } from '../airports/Airports.js';
import { timeOnGround } from '../roster/Chains.js';
import { formatClock, formatDuration, formatMarkedClock } from '../time/Formats.js';
import { DAY, HOUR, MINUTE } from '../time/Units.js';
import { dayNumber, SEOUL, UTC } from '../time/Zones.js';
import { t } from './Translate.js';

export function describeDay(day, pattern = 'short') {
  const date = new Date(day * DAY);
  return t(`date.${pattern}`, {
    year: date.getUTCFullYear(),
    month: t('date.months').split(' ')[date.getUTCMonth()],
    day: date.getUTCDate(),
    weekday: t('date.weekdays').split(' ')[date.getUTCDay()]
  });
}

export const describeDate = (instant, zone, pattern) => describeDay(dayNumber(instant, zone), pattern);

/** What follows a local time: KST in Korea or where the airport is unknown, else the airport's code. */
export const zoneLabel = iata => (localZone(iata) === SEOUL ? 'KST' : iata);

/** "09:10 SEA", with a day mark when it is not on `listedDay`. */
export const describeClock = (instant, iata, listedDay = localDay(instant, iata)) =>
  `${formatMarkedClock(instant, localZone(iata), listedDay)} ${zoneLabel(iata)}`;

function describeSpan({ depUtc, depIata, arrUtc, arrIata }, listedDay) {
  const start = describeClock(depUtc, depIata, listedDay);
  return arrUtc === null ? start : `${start} – ${describeClock(arrUtc, arrIata ?? depIata, listedDay)}`;
}

/** A duty's start and end, with a second line in Korean time when a clock at either end differs from Korea's. */
export function describeBothSpans(duty, listedDay = localDay(duty.depUtc, duty.depIata)) {
  const { depUtc, arrUtc, depIata, arrIata } = duty;
  const isAbroad = [depIata, arrIata].some(
    iata => localZone(iata).offsetAt(depUtc) !== SEOUL.offsetAt(depUtc)
  );
  const local = describeSpan(duty, listedDay);
  return isAbroad ? `${local}\n${describeSpan({ depUtc, arrUtc, depIata: null }, listedDay)}` : local;
}

/** The dates of an all-day entry, whose end is the midnight after its last day. */
export function describeDays({ depUtc, arrUtc }) {
  const first = describeDate(depUtc, SEOUL);
  return arrUtc - depUtc > DAY ? `${first} – ${describeDate(arrUtc - 1, SEOUL)}` : first;
}

export const describeMoment = (instant, iata = null) =>
  `${describeDate(instant, localZone(iata))} ${describeClock(instant, iata)}`;

export const zuluClock = instant => `${formatClock(instant, UTC)}Z`;

export const zuluMoment = instant => `${describeDate(instant, UTC)} ${zuluClock(instant)}`;

/** "09:10 SEA · 02:10 +1 KST", or "07:50 KST" in Korea. */
export function localAndKorean(instant, iata) {
  if (localZone(iata) === SEOUL) return describeClock(instant, iata);
  return `${describeClock(instant, iata)} · ${describeClock(instant, null, localDay(instant, iata))}`;
}

function describeAge(span) {
  if (span < MINUTE) return t('age.now');
  if (span < HOUR) return t('age.minutes', { count: Math.floor(span / MINUTE) });
  if (span < 2 * DAY) return t('age.hours', { count: Math.floor(span / HOUR) });
  return t('age.days', { count: Math.floor(span / DAY) });
}

/** How long ago the roster was synced, or null if it never was. */
export const describeLastSync = ({ roster, now }) =>
  roster.lastSyncAt ? t('sync.updated', { age: describeAge(now - roster.lastSyncAt) }) : null;

export const describeRoute = route => route.join(' → ');

export function dutyName({ type, flightNo, route, rawSummary }) {
  if (type !== 'flight') return rawSummary || t('duty.untitled');
  return [flightNo, route && describeRoute(route)].filter(Boolean).join(' ');
}

/** Why a duty has no alarm by default. */
export function describeSilence(duty) {
  if (duty.silence !== 'follows') return t(`silence.${duty.silence}`);
  const name = duty.follows.flightNo ?? dutyName(duty.follows);
  const gap = timeOnGround(duty);
  if (gap < 0) return t('silence.during', { name });
  const key = duty.follows.arrUtc === null ? 'afterStart' : duty.type === 'flight' ? 'follows' : 'after';
  return t(`silence.${key}`, { name, gap: formatDuration(gap) });
}

export const describeFault = ({ code, details }) => t(`fault.${code}`, details);
