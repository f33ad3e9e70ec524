// Turns events into entries: wall times become instants, and descriptions are left behind.
import { airportZone } from '../airports/Airports.js';
import { DAY, HOUR } from '../time/Units.js';
import { SEOUL, toInstant, toWall, UTC } from '../time/Zones.js';
import { applyStatedTimes } from './StatedTimes.js';

const WHOLE_DAY = 20 * HOUR;

function endOf({ start, end, duration }, startZone, assumedEndZone) {
  if (end) return toInstant(end.wall, end.zone ?? assumedEndZone);
  return duration && toInstant(start.wall + duration.onClock, startZone) + duration.exact;
}

function quietReason({ start, meaning }, { depUtc, arrUtc }, startZone) {
  if (start.isDate) return 'allDay';
  if (arrUtc !== null && arrUtc - depUtc >= WHOLE_DAY) {
    // UTC is a spelling and not a place: 00:00Z is 09:00 in Seoul, when a course starts.
    const fromOwnMidnight = startZone !== UTC && start.wall % DAY === 0;
    if (fromOwnMidnight || toWall(depUtc, SEOUL) % DAY === 0) return 'wholeDay';
  }
  return meaning.atHome ? 'atHome' : null;
}

function toEntry(event, startAirport, endAirport, feedZone) {
  const { start, meaning } = event;
  const local = airportZone(startAirport);
  // Of two readings, the earlier one cannot make anyone late.
  const feedZoneWins =
    !start.zone && feedZone && (!local || toInstant(start.wall, feedZone) < toInstant(start.wall, local));
  const startZone = start.zone ?? (feedZoneWins ? feedZone : (local ?? SEOUL));
  const assumedEndZone = feedZoneWins
    ? feedZone
    : (airportZone(endAirport) ?? start.zone ?? feedZone ?? SEOUL);

  const entry = {
    id: event.uid && event.occurrence !== null ? `${event.uid}#${event.occurrence}` : event.uid,
    uid: event.uid,
    type: meaning.type,
    rawSummary: meaning.title,
    flightNo: meaning.flightNo,
    route: meaning.route,
    depIata: startAirport,
    depUtc: toInstant(start.wall, startZone),
    arrUtc: endOf(event, startZone, assumedEndZone),
    reportUtc: null,
    quiet: null,
    assumedZone: start.zone ? null : startZone.name
  };
  if (entry.type === 'flight') applyStatedTimes(entry, event);
  if (!(entry.arrUtc > entry.depUtc)) entry.arrUtc = null;
  if (entry.type !== 'flight') entry.quiet = quietReason(event, entry, startZone);
  return entry;
}

function firstIndexFrom(flights, instant) {
  let low = 0;
  let high = flights.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (flights[middle].depUtc < instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

function nextDepartureAirport(wall, flights) {
  for (let index = firstIndexFrom(flights, wall - DAY); index < flights.length; index++) {
    const { depUtc, depIata, wallTime } = flights[index];
    if (wall <= (wallTime ?? toWall(depUtc, airportZone(depIata) ?? SEOUL))) return depIata;
  }
  return null;
}

export function placeEvents(events, feedZone) {
  const needsNextFlight = ({ start, meaning }) =>
    !start.zone && !meaning.station && meaning.type !== 'flight';
  const unplaced = events.filter(needsNextFlight);
  const placed = unplaced.length === 0 ? events : events.filter(event => !needsNextFlight(event));

  const entries = placed.map(event => {
    const { route, station } = event.meaning;
    return route
      ? toEntry(event, route[0], route[route.length - 1], feedZone)
      : toEntry(event, station, station, feedZone);
  });
  if (unplaced.length === 0) return entries;

  // Two entries with no zone are compared as written, whichever reading the flight was given.
  const flights = entries
    .map((entry, index) => ({ ...entry, wallTime: entry.assumedZone && placed[index].start.wall }))
    .filter(entry => entry.type === 'flight')
    .sort((a, b) => a.depUtc - b.depUtc || (a.depIata < b.depIata ? -1 : 1));

  return entries.concat(
    unplaced.map(event => {
      const airport = nextDepartureAirport(event.start.wall, flights);
      return toEntry(event, airport, airport, feedZone);
    })
  );
}
