import { DAY, HOUR, MINUTE, SECOND } from './Units.js';
import { dayNumber, toWall } from './Zones.js';

export const formatClock = (instant, zone) => new Date(toWall(instant, zone)).toISOString().slice(-13, -8);

export const formatSeconds = (instant, zone) => new Date(toWall(instant, zone)).toISOString().slice(-13, -5);

/** "06:10 +1": the clock, marked when its date differs from the day it is listed under. */
export function formatMarkedClock(instant, zone, listedDay) {
  const days = dayNumber(instant, zone) - listedDay;
  const mark = days === 0 ? '' : ` ${days > 0 ? '+' : '−'}${Math.abs(days)}`;
  return formatClock(instant, zone) + mark;
}

export const formatDuration = span =>
  `${Math.floor(span / HOUR)}시간 ${Math.floor((span % HOUR) / MINUTE)}분`;

/** Rounds up, so that zero shows only once the time has come. */
export function splitCountdown(span) {
  const left = Math.max(0, Math.ceil(span / SECOND) * SECOND);
  return { days: Math.floor(left / DAY), clock: new Date(left % DAY).toISOString().slice(11, 19) };
}
