// The table is searched as text, so that launch builds nothing for the airports a roster never visits.
import TABLE from '../generated/AirportZones.js';
import { memoize } from '../Memoize.js';
import { dayNumber, SEOUL, zoneNamed } from '../time/Zones.js';

const KOREAN = new Set(TABLE.korean);

const zoneNameOf = memoize(iata => {
  const found = /^[A-Z]{3}$/.test(iata) ? TABLE.lines.indexOf(` ${iata}`) : -1;
  if (found < 0) return null;
  return TABLE.lines.slice(TABLE.lines.indexOf('=', found) + 1, TABLE.lines.indexOf('\n', found));
});

export const isKnownAirport = iata => zoneNameOf(iata) !== null;

export const isKoreanAirport = iata => KOREAN.has(iata);

/** Null for a missing or unknown code. */
export const airportZone = memoize(iata => (isKnownAirport(iata) ? zoneNamed(zoneNameOf(iata)) : null));

/** The zone in which times at an airport are shown and typed. */
export const localZone = iata => airportZone(iata) ?? SEOUL;

export const localDay = (instant, iata) => dayNumber(instant, localZone(iata));
