// Decides what an entry is, from its title and location. docs/rules.md has the table that this follows.
import {
  findFlightNumber,
  findJoinedRoute,
  findLooseNumber,
  findSpacedRoute,
  withoutAircraft
} from './FlightText.js';
import { toPlainText } from './PlainText.js';
import { VOCABULARY } from './Vocabulary.js';

function patternOf(word) {
  if (!/[A-Z]/.test(word)) return word;
  const body = word.replaceAll(' ', '[ -]?').replaceAll('/', '[ -]').replace('#', '\\d\\d?(?!\\d)');
  return `(?<![A-Z])${body}(?![A-Z])`;
}

const compile = ({ words, starts = [] }) =>
  new RegExp([...words.map(patternOf), ...starts.map(word => `^${patternOf(word)}`)].join('|'));

const SAYS = Object.fromEntries(Object.entries(VOCABULARY).map(([name, lists]) => [name, compile(lists)]));
const NOT_OFF = new RegExp(SAYS.notOff, 'g');

const notFlight = type => ({ type, flightNo: null, route: null, atHome: false });
const flight = (flightNo, route) => ({ type: 'flight', flightNo, route, atHome: false });

// In "DO1 DAY OFF" the would-be route only spells out the would-be flight number.
const spellsOutItsCode = (says, flightNo, route) => says.test(flightNo) && says.test(route.join(' '));

function readFlight(title, location) {
  const inTitle = findFlightNumber(title);
  // What follows the number is likelier the route than what precedes it, such as CPT/PIC.
  const afterNumber = inTitle ? title.slice(inTitle.index) : '';
  const titleRoute = findJoinedRoute(afterNumber) ?? findJoinedRoute(title);
  const route =
    titleRoute ??
    findJoinedRoute(location) ??
    (inTitle && (findSpacedRoute(afterNumber) ?? findSpacedRoute(title)));
  const flightNo =
    (inTitle ?? findFlightNumber(withoutAircraft(location)))?.flightNo ??
    (route && findLooseNumber(titleRoute ? title : withoutAircraft(location)));

  return { flightNo, route, startsWithNumber: inTitle?.index === 0 };
}

function classifyTimed(title, location) {
  const { flightNo, route, startsWithNumber } = readFlight(withoutAircraft(title), location);

  if (flightNo && route) {
    const isCode =
      spellsOutItsCode(SAYS.standby, flightNo, route) || spellsOutItsCode(SAYS.off, flightNo, route);
    if (!isCode) return flight(flightNo, route);
  }
  if (SAYS.standby.test(title)) return { ...notFlight('standby'), atHome: SAYS.atHome.test(title) };

  const isTraining = SAYS.training.test(title);
  if (!isTraining && SAYS.off.test(title.replace(NOT_OFF, ':'))) return notFlight('off');
  if (route) return flight(flightNo ?? findLooseNumber(withoutAircraft(title)), route);
  if (startsWithNumber) return flight(flightNo, null);
  if (isTraining) return notFlight('ground');
  if (SAYS.report.test(title)) return notFlight('report');
  if (SAYS.notDuty.test(title)) return notFlight('notDuty');
  if (flightNo) return flight(flightNo, null);

  // Read as ground, "KAL017 ICN LAX" would ring after its show-up.
  const [firstWord] = title.split(' ');
  const spacedRoute =
    findLooseNumber(firstWord) === firstWord && findSpacedRoute(title.slice(firstWord.length));
  return spacedRoute ? flight(firstWord, spacedRoute) : notFlight('ground');
}

/** { type, flightNo, route, atHome }. The type is flight, standby, off, ground, report or notDuty. */
export function classify(title, location, isAllDay) {
  const meaning = classifyTimed(toPlainText(title), toPlainText(location));
  const needsTime = meaning.type === 'flight' || meaning.type === 'report';
  return isAllDay && needsTime ? notFlight('ground') : meaning;
}
