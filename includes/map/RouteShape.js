import { computeDestinationPoint, getDistance, getGreatCircleBearing } from 'geolib';
import { airportPlace } from '../airports/Places.js';

const STEPS = 64;
const TILE_SIZE = 512;
const MAX_ZOOM = 7;
const MAX_LATITUDE = 85;
const PADDING = 48;

function greatCircle(from, to) {
  const distance = getDistance(from, to);
  const bearing = getGreatCircleBearing(from, to);
  const between = Array.from({ length: STEPS - 1 }, (_, step) => {
    const { latitude, longitude } = computeDestinationPoint(from, (distance * (step + 1)) / STEPS, bearing);
    return { lat: latitude, lon: longitude };
  });
  return [from, ...between, to];
}

const positionOf = ({ lat, lon }) => [lon, Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat))];

// Longitudes run on past ±180, so that a line crosses the date line instead of the whole map.
function unwrapped(points) {
  let previous = points[0].lon;
  return points.map(({ lat, lon }) => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return positionOf({ lat, lon: previous });
  });
}

/** A route's markers, line and arrow, in [longitude, latitude]. Null when an airport is not in the table. */
export function routeShape(route) {
  const places = route.map(airportPlace);
  if (places.includes(null)) return null;

  const points = [places[0], ...places.slice(1).flatMap((to, leg) => greatCircle(places[leg], to).slice(1))];
  const line = unwrapped(points);
  const middle = STEPS / 2;

  return {
    line,
    names: places.map(place => place.name),
    markers: [...new Set(route)].map(iata => ({ iata, position: positionOf(airportPlace(iata)) })),
    arrow: {
      position: positionOf(points[middle]),
      bearing: getGreatCircleBearing(points[middle], points[middle + 1])
    },
    initialBearing: getGreatCircleBearing(places[0], places[1])
  };
}

const toMercator = lat => Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
const fromMercator = y => (Math.atan(Math.sinh(y * 2 * Math.PI)) * 180) / Math.PI;

/** The Mercator view that holds a line. Mapbox's own bounds go the wrong way across the date line. */
export function cameraFor(line, { width, height }) {
  const extent = values => [Math.min(...values), Math.max(...values)];
  const [west, east] = extent(line.map(point => point[0]));
  const [south, north] = extent(line.map(point => toMercator(point[1])));
  const worldSize = Math.min(
    ((width - 2 * PADDING) * 360) / (east - west),
    (height - 2 * PADDING) / (north - south),
    TILE_SIZE * 2 ** MAX_ZOOM
  );
  return {
    centre: [(((west + east) / 2 + 540) % 360) - 180, fromMercator((south + north) / 2)],
    zoom: Math.log2(worldSize / TILE_SIZE),
    worldSize
  };
}
