import { HOUR, MINUTE } from '../time/Units.js';
import { nextZuluTime } from '../time/Zones.js';
import { REPORT_REACH } from './Limits.js';

const ZULU = '([01]\\d|2[0-3]):?([0-5]\\d) ?Z';
const IN_LOCATION = new RegExp(`${ZULU} ?[-–~] ?${ZULU}`, 'i');
const DEPARTURE = new RegExp(`\\bSTD[\\s:]*${ZULU}`, 'i');
const ARRIVAL = new RegExp(`\\bSTA[\\s:]*${ZULU}`, 'i');

const timeOfDay = (match, group) => match[group] * HOUR + match[group + 1] * MINUTE;

/** Some feeds start a flight's entry at report time and state the real times in its text. */
export function applyStatedTimes(flight, { location, description }) {
  const range = location && IN_LOCATION.exec(location);
  const departure = range || (description && DEPARTURE.exec(description));
  if (!departure) return;

  const depUtc = nextZuluTime(flight.depUtc, timeOfDay(departure, 1));
  if (depUtc - flight.depUtc > REPORT_REACH) return;

  const arrival = range || ARRIVAL.exec(description);
  if (arrival) flight.arrUtc = nextZuluTime(depUtc, timeOfDay(arrival, range ? 3 : 1));
  if (depUtc > flight.depUtc) flight.reportUtc = flight.depUtc;
  flight.depUtc = depUtc;
}
