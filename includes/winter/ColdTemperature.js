const LAPSE_C_PER_FT = 0.00198;
const ISA_SEA_LEVEL_C = 15;

export const TEMPERATURE_RANGE_C = { min: -60, max: 10 };
export const ELEVATION_RANGE_FT = { min: 0, max: 15000 };
// The formula's lapse rate ends at the standard tropopause.
export const MAX_ALTITUDE_FT = 36000;

/** The feet to add to a published altitude, rounded up to the next 10. */
export function coldCorrection({ elevationFt, temperatureC, altitudeFt }) {
  const seaLevelC = temperatureC + LAPSE_C_PER_FT * elevationFt;
  if (seaLevelC >= ISA_SEA_LEVEL_C) return 0;

  // As in ICAO's formula, the mean temperature is taken up to the altitude, not only up to the height.
  const meanKelvin = 273 + seaLevelC - 0.5 * LAPSE_C_PER_FT * altitudeFt;
  const exact = ((altitudeFt - elevationFt) * (ISA_SEA_LEVEL_C - seaLevelC)) / meanKelvin;
  return Math.ceil(exact / 10) * 10;
}
