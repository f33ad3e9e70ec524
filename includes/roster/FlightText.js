// Finds flight numbers and routes in plain text (see PlainText.js).
import { isKnownAirport } from '../airports/Airports.js';
import { memoize } from '../Memoize.js';

const AIRCRAFT =
  /\b(?:(?:A[23]\d[\dA-Z]|B7\d[\dA-Z]|B3\dM|E1[79][05])[A-Z]?(?:-\d{1,4}[A-Z]{0,2})?|HL ?\d{4})\b/g;
const JOINED_ROUTE = /(?<![A-Z])[A-Z]{3}(?:-[A-Z]{3}(?![A-Z]))+/g;
// The route may follow with no space, as in LJ506CJU-GMP, but RT2CBT is no flight.
const FLIGHT_NUMBER =
  /\b(?:[A-Z][A-Z\d]|\d[A-Z]) ?\d{1,4}(?!:\d)(?:[A-Z]?\b|(?=[A-Z]{3}(?:-[A-Z]{3}\b| [A-Z]{3}(?: |$))))/;
const TIMES = /\b\d\d?:\d\d|\b[0-2]\d[0-5]\d[LZ]?-[0-2]\d[0-5]\d[LZ]?/g;
const LOOSE_NUMBER = /\b(?:(?!FLT)[A-Z]{3} ?)?\d{1,4}[A-Z]?(?![A-Z\d가-힣])/;
// Three letters, then perhaps times or Korean place names, then three letters.
const SPACED_PAIR =
  /(?<![A-Z])([A-Z]{3})(?:[ \d:가-힣-]|(?<=\d ?)(?:LT?|Z|KST|UTC)\b)+(?=([A-Z]{3})(?![A-Z]))/g;

export const withoutAircraft = text => text.replace(AIRCRAFT, '').replace(/^[ -]+/, '');

/** { flightNo, index } or null. */
export function findFlightNumber(text) {
  const match = FLIGHT_NUMBER.exec(text);
  return match && { flightNo: match[0].replace(' ', ''), index: match.index };
}

/** Bare digits or a three-letter airline code, which count only beside a route. */
export function findLooseNumber(text) {
  const match = LOOSE_NUMBER.exec(text.replace(JOINED_ROUTE, ' : ').replace(TIMES, ' : '));
  return match && match[0].replace(' ', '');
}

const toRoute = memoize(run => (new Set(run.split('-')).size > 1 ? run.split('-') : null));

/** The first run of joined codes that goes somewhere. */
export function findJoinedRoute(text) {
  const run = text.match(JOINED_ROUTE)?.find(toRoute);
  return run ? toRoute(run) : null;
}

/** Two known airports side by side, and the way back if that follows. */
export function findSpacedRoute(text) {
  const pairs = Array.from(text.matchAll(SPACED_PAIR), match => [match[1], match[2]]);
  const [out, back] = pairs.filter(pair => pair[0] !== pair[1] && pair.every(isKnownAirport));
  if (!out) return null;
  return back?.[0] === out[1] && back[1] === out[0] ? [...out, out[0]] : out;
}
