import ROWS from '../generated/HoldoverRows.js';

export const SEASON = ROWS[0].season;
export const FLUID_TYPES = ['I', 'II', 'III', 'IV'];
export const SURFACES = ['aluminum', 'composite'];
export const SPEEDS = ['low', 'middle', 'high'];
export const CONCENTRATIONS = ['100/0', '75/25', '50/50'];
export const INTENSITIES = ['very_light', 'light', 'moderate', 'heavy'];
// The table has no row for ice pellets or hail. They are offered so that the answer says so.
export const PRECIPITATIONS = [...new Set(ROWS.map(row => row.precip)), 'ice_pellets', 'hail'];

const fits = (listed, chosen) => listed === 'any' || listed === chosen;

function fitsVariant({ variant }, { surface, speed }) {
  if (SURFACES.includes(variant)) return variant === surface;
  return !variant.endsWith('-speed') || variant.endsWith(`-${speed}-speed`);
}

/** The first row that fits, or null when the table gives no holdover time. */
export const findHoldover = conditions =>
  ROWS.find(
    row =>
      row.fluidType === conditions.fluidType &&
      row.precip === conditions.precip &&
      fits(row.intensity, conditions.intensity) &&
      fits(row.concentration, conditions.concentration) &&
      fitsVariant(row, conditions) &&
      conditions.temperatureC >= (row.tempMinC ?? -Infinity) &&
      conditions.temperatureC < (row.tempMaxC ?? Infinity)
  ) ?? null;

/** The table names no last day. The app calls a winter over from 1 June of its second year. */
export const hasSeasonEnded = now => now >= Date.UTC(Number(SEASON.slice(-4)), 5, 1);
