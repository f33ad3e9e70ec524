import { isKoreanAirport } from '../airports/Airports.js';
import { HOUR, MINUTE } from '../time/Units.js';

const SHORTEST_STOP = 8 * HOUR;

/** Stands for both of Seoul's airports. */
export const SEOUL_BASE = 'ICN';

const baseOf = iata => (iata === 'GMP' ? SEOUL_BASE : iata);

/** The Korean airport where most flying days start. Seoul wins ties. */
export function detectHomeBase(flights) {
  const starts = new Map([[SEOUL_BASE, 0]]);
  flights.forEach((flight, index) => {
    if (flights[index - 1]?.day === flight.day || !isKoreanAirport(flight.depIata)) return;
    const base = baseOf(flight.depIata);
    starts.set(base, (starts.get(base) ?? 0) + 1);
  });
  return [...starts].reduce((best, each) => (each[1] > best[1] ? each : best))[0];
}

/** Seoul, and every other Korean airport that the roster leaves from. */
export const possibleBases = duties => [
  ...new Set([SEOUL_BASE, ...duties.map(duty => baseOf(duty.depIata)).filter(isKoreanAirport)])
];

export function findNightStops(flights, homeBase) {
  const home = baseOf(homeBase);
  const stops = [];
  for (let index = 1; index < flights.length; index++) {
    const { arrIata, arrUtc, id } = flights[index - 1];
    const next = flights[index];
    if (arrUtc === null || next.depUtc - arrUtc < SHORTEST_STOP) continue;
    if (arrIata === null || arrIata !== next.depIata || baseOf(arrIata) === home) continue;
    stops.push({
      stationIata: arrIata,
      startUtc: arrUtc,
      endUtc: next.depUtc,
      minutes: Math.floor((next.depUtc - arrUtc) / MINUTE),
      arrivalId: id,
      departure: next
    });
  }
  return stops;
}
