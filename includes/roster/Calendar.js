// Calendar text to jCal components. ical.js parses; this only spares it the lines it would choke on.
import ICAL from 'ical.js';
import { Refusal } from '../Refusal.js';
import { MAX_ENTRIES, MAX_FEED_BYTES, tooLarge, tooManyEntries } from './Limits.js';

const FOLD = /(?:\r\n?|\n)[ \t]/g;
const LOWER_CASE_ZULU = /z(?<=[Tt]\d{4,6}z)/g;
const USED_LINE = new RegExp(
  [
    '^(?:(?:BEGIN|END):[A-Z][A-Z-]*(?=[ \\t]*$)',
    // ical.js cuts a time by position and would misread any other spelling without a word.
    'DT(?:START|END)(?:;.*)?:\\d{8}(?:T\\d{4}(?:\\d\\d)?Z?)?(?=[ \\t]*$)',
    '(?:UID|SUMMARY|LOCATION|DESCRIPTION|SEQUENCE|STATUS|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID' +
      '|TZID|TZOFFSETFROM|TZOFFSETTO|X-WR-TIMEZONE)[;:][^\\r\\n]*\\S)'
  ].join('|'),
  'gim'
);

const notACalendar = () =>
  new Refusal('notCalendar', 'Not a calendar: expected UTF-8 text from BEGIN:VCALENDAR to END:VCALENDAR');

const isOversized = text =>
  text.length > MAX_FEED_BYTES ||
  (text.length * 3 > MAX_FEED_BYTES && new TextEncoder().encode(text).length > MAX_FEED_BYTES);

function withoutDamage(line) {
  try {
    if (!/^(BEGIN|END):/i.test(line)) ICAL.parse.property(line);
    return line;
  } catch {
    return /^(RRULE|RDATE)/i.test(line) ? 'X-BROKEN-REPEAT:TRUE' : '';
  }
}

function parseOrNull(lines) {
  try {
    const parsed = ICAL.parse(lines.join('\n'));
    return typeof parsed[0] === 'string' ? [parsed] : parsed;
  } catch {
    return null;
  }
}

export const findProperty = (component, name) => component[1].find(property => property[0] === name);

// A start time on the calendar itself means that an entry lost its BEGIN line.
const isWholeCalendar = root => root[0] === 'vcalendar' && !findProperty(root, 'dtstart');

export function parseCalendar(text) {
  if (isOversized(text)) throw tooLarge();

  const lines = text.trimStart().replace(FOLD, '').replace(LOWER_CASE_ZULU, 'Z').match(USED_LINE) ?? [];
  // One damaged line must not cost the whole roster.
  const roots = parseOrNull(lines) ?? parseOrNull(lines.map(withoutDamage));
  if (!roots?.length || !roots.every(isWholeCalendar) || !/^END:VCALENDAR$/i.test(lines.at(-1))) {
    throw notACalendar();
  }

  const components = roots.flatMap(root => root[2]);
  const events = components.filter(component => component[0] === 'vevent');
  if (events.length > MAX_ENTRIES) throw tooManyEntries();

  return {
    events,
    zoneDefinitions: components.filter(component => component[0] === 'vtimezone'),
    defaultZoneName: findProperty(roots[0], 'x-wr-timezone')?.[3]
  };
}
