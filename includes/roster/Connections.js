import { HOUR } from '../time/Units.js';

const CONNECTION_GAP = 6 * HOUR;

/** From this long on the ground, crew may be asleep in a hotel. */
export const POSSIBLE_REST = 3 * HOUR;

export const endOf = duty => duty.arrUtc ?? duty.depUtc;

const overlaps = (earlier, later) => later.depUtc < endOf(earlier) || later.depUtc === earlier.depUtc;

/** Marks connections, turnarounds and overlaps on flights in time order. */
export function linkFlights(flights) {
  let previous = null;
  let lastToLand = null;

  for (const flight of flights) {
    if (lastToLand && overlaps(lastToLand, flight)) flight.overlaps = lastToLand.overlaps = true;

    if (previous && flight.depIata && previous.arrIata === flight.depIata && !overlaps(previous, flight)) {
      const gap = flight.depUtc - endOf(previous);
      flight.isConnection = gap < CONNECTION_GAP && previous.day === flight.day;
      flight.isTurnaround = gap < POSSIBLE_REST && !flight.isConnection;

      if (flight.isConnection || flight.isTurnaround) {
        flight.follows = previous;
        const reportsAgain = gap >= POSSIBLE_REST && flight.reportUtc !== null;
        if (!reportsAgain) flight.silence = 'follows';
      }
    }
    previous = flight;
    if (!lastToLand || endOf(flight) >= endOf(lastToLand)) lastToLand = flight;
  }
}
