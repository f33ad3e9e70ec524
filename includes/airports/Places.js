import PLACES from '../generated/AirportPlaces.js';

/** An airport's name and position, or null. Apart from the zones, which planning needs at launch. */
export function airportPlace(iata) {
  const start = PLACES.indexOf(`\n${iata}|`) + 1;
  if (start === 0) return null;
  const [, name, lat, lon] = PLACES.slice(start, PLACES.indexOf('\n', start)).split('|');
  return { iata, name: decodeURIComponent(name), lat: Number(lat), lon: Number(lon) };
}
