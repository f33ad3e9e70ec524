// Reads a VEVENT's jCal directly: building an ICAL.Event for each entry takes quadratic time.
import ICAL from 'ical.js';
import { isKnownAirport } from '../airports/Airports.js';
import { memoize } from '../Memoize.js';
import { DAY, SECOND } from '../time/Units.js';
import { classify } from './Classify.js';
import { MAX_TITLE_LENGTH } from './Limits.js';
import { toPlainText } from './PlainText.js';
import { readWallTime } from './WallTime.js';

const CANCELLED_PREFIX = /^[^A-Z\d가-힣]*(?:CANCELL?ED|취소됨)\s*:/i;

function readDuration(value) {
  try {
    const duration = ICAL.Duration.fromString(value.toUpperCase());
    // Days follow the clock across a clock change; hours and minutes do not.
    const onClock = (duration.weeks * 7 + duration.days) * DAY;
    return duration.isNegative ? null : { onClock, exact: duration.toSeconds() * SECOND - onClock };
  } catch {
    return null;
  }
}

function understand(summary, location, isAllDay) {
  const title = summary.trim().slice(0, MAX_TITLE_LENGTH);
  const normalized = title.normalize('NFKC');
  const live = normalized.replace(CANCELLED_PREFIX, '');
  const meaning = classify(live, location.slice(0, MAX_TITLE_LENGTH), isAllDay);
  const place = meaning.route ? '' : toPlainText(location);

  meaning.title = title;
  meaning.saysCancelled = live !== normalized;
  meaning.station = meaning.type !== 'flight' && place.length === 3 && isKnownAirport(place) ? place : null;
  return meaning;
}

const repeatOf = event => (event.repeat ??= { rules: [], added: [], removed: [], isBroken: false });

/** Gives one feed's function from a VEVENT to an event whose times are still wall times. */
export function createEventReader(findZone) {
  // Rosters repeat their titles, so each is worked out once.
  const meanings = memoize(isAllDay =>
    memoize(location => memoize(summary => understand(summary, location, isAllDay)))
  );
  const timeOf = (property, value) =>
    readWallTime(value, property[1].tzid ? findZone(property[1].tzid) : null);
  // An RDATE may be a period, which starts with its time.
  const timesOf = property => property.slice(3).map(value => timeOf(property, [value].flat()[0]));

  return function readEvent(component) {
    const properties = component[1];
    const event = {
      uid: null,
      sequence: 0,
      meaning: null,
      location: '',
      description: '',
      start: null,
      end: null,
      duration: null,
      isCancelled: false,
      repeat: null,
      replaces: null,
      occurrence: null
    };
    let summary = '';

    // Backwards, so that the first line of a name wins over a stray one after it.
    for (let index = properties.length - 1; index >= 0; index--) {
      const property = properties[index];
      // A wrong VALUE parameter can make an object of any line.
      const value = typeof property[3] === 'object' ? '' : property[3];
      switch (property[0]) {
        case 'dtstart':
          event.start = timeOf(property, value);
          break;
        case 'dtend':
          event.end = timeOf(property, value);
          break;
        case 'summary':
          summary = `${value}`;
          break;
        case 'uid':
          event.uid = `${value}`.trim();
          break;
        case 'location':
          event.location = `${value}`;
          break;
        case 'description':
          event.description = `${value}`;
          break;
        case 'sequence':
          event.sequence = Number(value) || 0;
          break;
        case 'status':
          event.isCancelled = /^\s*CANCELL?ED$/i.test(value);
          break;
        case 'duration':
          event.duration = readDuration(value);
          break;
        case 'recurrence-id':
          event.replaces = { time: timeOf(property, value), andLater: /FUTURE/i.test(property[1].range) };
          break;
        case 'rrule':
          repeatOf(event).rules.push(property[3]);
          break;
        case 'rdate':
          repeatOf(event).added.push(timesOf(property));
          break;
        case 'exdate':
          repeatOf(event).removed.push(timesOf(property));
          break;
        case 'x-broken-repeat':
          repeatOf(event).isBroken = true;
          break;
      }
    }

    event.meaning = meanings(event.start?.isDate === true)(event.location)(summary);
    event.isCancelled ||= event.meaning.saysCancelled;
    return event;
  };
}
