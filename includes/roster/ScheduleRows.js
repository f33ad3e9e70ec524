import { koreanDay } from '../time/Zones.js';
import { headOf } from './Chains.js';
import { endOf } from './Connections.js';

/**
 * The schedule as a flat list of day, duty and nightStop rows. Days are Korean dates. A chain that runs
 * past midnight stays under the day it began, and a night stop follows the flight that starts it.
 */
export function buildScheduleRows({ duties, nightStops }) {
  const stopsByArrival = new Map(nightStops.map(stop => [stop.arrivalId, stop]));
  const rows = [];
  let listedDay = -Infinity;

  for (const duty of duties) {
    const above = rows.at(-1);
    const joinsAbove =
      duty.follows !== null && above?.duty !== undefined && headOf(above.duty) === headOf(duty.follows);
    if (joinsAbove) {
      above.joinsBelow = true;
    } else if (duty.day !== listedDay) {
      listedDay = duty.day;
      rows.push({ kind: 'day', key: `day ${listedDay}`, listedDay });
    }
    rows.push({ kind: 'duty', key: `duty ${duty.id}`, listedDay, duty, joinsAbove, joinsBelow: false });

    const stop = stopsByArrival.get(duty.id);
    if (stop) rows.push({ kind: 'nightStop', key: `stop ${duty.id}`, listedDay, stop });
  }
  return rows;
}

/** Where the schedule opens: at today, or at the day of a flight or night stop that is still going on. */
export function openingIndex(rows, now) {
  const today = koreanDay(now);
  const isCurrent = ({ listedDay, duty, stop }) =>
    listedDay >= today || stop?.endUtc > now || (duty?.type === 'flight' && endOf(duty) > now);
  const { listedDay } = rows.find(isCurrent) ?? rows.at(-1);
  return rows.findIndex(row => row.listedDay === listedDay);
}
