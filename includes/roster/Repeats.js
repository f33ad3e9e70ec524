import { airportZone } from '../airports/Airports.js';
import { DAY } from '../time/Units.js';
import { SEOUL, toInstant, toWall } from '../time/Zones.js';
import { HISTORY, MAX_ENTRIES, REPEAT_HORIZON, tooManyEntries } from './Limits.js';

const dayOf = wall => Math.floor(wall / DAY);

// EXDATE, RDATE and RECURRENCE-ID may be written in another zone than the series, or as a bare date.
function onSeriesClock(time, series, zone) {
  if (time.isDate) return time.wall + (series.start.wall - dayOf(series.start.wall) * DAY);
  if (series.start.isDate) return dayOf(time.wall) * DAY;
  return time.zone ? toWall(toInstant(time.wall, time.zone), zone) : time.wall;
}

function movedBy(event, shift, occurrence) {
  const { start, end } = event;
  const moved = { ...event, occurrence, start: { ...start, wall: start.wall + shift } };
  // As in RFC 5545, every occurrence lasts exactly as long as the first.
  if (end?.zone && start.zone) {
    const exact = toInstant(end.wall, end.zone) - toInstant(start.wall, start.zone);
    return { ...moved, end: null, duration: { onClock: 0, exact } };
  }
  return { ...moved, end: end && { ...end, wall: end.wall + shift } };
}

function expandSeries(series, exceptions, { zone, expandRule, now }) {
  const start = series.start.wall;
  const length = Math.max(0, (series.end?.wall ?? start) - start);
  const span = { start, zone, from: now - HISTORY - length - DAY, to: toWall(now + REPEAT_HORIZON, zone) };
  const byRule = series.repeat.rules.map(rule => expandRule(rule, span));
  const wallsOf = lists => lists.flat().flatMap(time => (time ? onSeriesClock(time, series, zone) : []));

  const changes = exceptions
    .map(event => ({ event, wall: onSeriesClock(event.replaces.time, series, zone) }))
    .sort((a, b) => b.wall - a.wall);
  const lasting = changes.filter(change => change.event.replaces.andLater);
  const skipped = new Set([...wallsOf(series.repeat.removed), ...changes.map(change => change.wall)]);
  const walls = new Set([start, ...byRule.flatMap(found => found ?? []), ...wallsOf(series.repeat.added)]);

  const occurrences = [...walls].flatMap(wall => {
    const model = lasting.find(change => change.wall < wall) ?? { event: series, wall: start };
    if (skipped.has(wall) || model.event.isCancelled) return [];
    return movedBy(model.event, wall - model.wall, toInstant(wall, zone));
  });
  const isBroken =
    series.repeat.isBroken || byRule.includes(null) || series.repeat.added.flat().includes(null);
  return { occurrences, isBroken };
}

/** Gives the live events with each series expanded, and the series whose rule could not be followed. */
export function expandRepeats(events, { feedZone, expandRule, now }) {
  const zoneOf = ({ meaning }, time) =>
    time.zone ?? airportZone(meaning.route?.[0] ?? meaning.station) ?? feedZone ?? SEOUL;

  const exceptionsByUid = new Map();
  for (const event of events) {
    if (!event.replaces?.time || !event.uid || !(event.start || event.isCancelled)) continue;
    if (!exceptionsByUid.has(event.uid)) exceptionsByUid.set(event.uid, []);
    exceptionsByUid.get(event.uid).push(event);
  }

  const expanded = [];
  const broken = [];
  for (const event of events) {
    if (event.isCancelled || !event.start) continue;
    if (event.replaces) {
      const { time } = event.replaces;
      expanded.push({ ...event, occurrence: time && toInstant(time.wall, zoneOf(event, time)) });
    } else if (event.repeat) {
      const context = { zone: zoneOf(event, event.start), expandRule, now };
      const { occurrences, isBroken } = expandSeries(event, exceptionsByUid.get(event.uid) ?? [], context);
      occurrences.forEach(occurrence => expanded.push(occurrence));
      if (isBroken) broken.push(event);
    } else {
      expanded.push(event);
    }
    if (expanded.length > MAX_ENTRIES) throw tooManyEntries();
  }
  return { expanded, broken };
}
