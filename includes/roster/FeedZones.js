import WINDOWS_ZONES from '../generated/WindowsZones.js';
import { memoize } from '../Memoize.js';
import { DAY } from '../time/Units.js';
import { zoneNamed } from '../time/Zones.js';
import { findProperty } from './Calendar.js';
import { readWallTime } from './WallTime.js';

const DEFINITION_REACH = 3650 * DAY;

// Intl takes CST for Chicago and BST for Dhaka, though neither is an IANA name.
const AMBIGUOUS_ABBREVIATION = /^[^EMH]ST$/i;

function clockChanges(observance, expandRule, now) {
  const valueOf = name => findProperty(observance, name)?.[3];
  const [before, after] = ['tzoffsetfrom', 'tzoffsetto'].map(
    name => typeof valueOf(name) === 'string' && zoneNamed(`UTC${valueOf(name).slice(0, 6)}`)
  );
  const start = readWallTime(valueOf('dtstart'))?.wall;
  if (!before || !after || start === undefined) return null;

  const rule = valueOf('rrule');
  const repeats = rule
    ? expandRule(rule, { start, zone: before, from: start, to: now + DEFINITION_REACH })
    : [];
  if (!repeats) return null;
  const listed = observance[1]
    .filter(property => property[0] === 'rdate')
    .flatMap(property => property.slice(3).flatMap(value => readWallTime(value)?.wall ?? []));

  return [start, ...repeats, ...listed].map(wall => ({
    at: wall - before.offsetAt(0),
    before: before.offsetAt(0),
    after: after.offsetAt(0)
  }));
}

// ICAL.Timezone is not used: it expands rules without a bound, and reads a damaged definition as UTC.
function definedZone(name, definition, expandRule, now) {
  const observances = definition[2].map(observance => clockChanges(observance, expandRule, now));
  if (observances.length === 0 || observances.includes(null)) return null;
  const latestFirst = observances.flat().sort((a, b) => b.at - a.at);
  return {
    name,
    offsetAt: instant => latestFirst.find(change => change.at <= instant)?.after ?? latestFirst.at(-1).before
  };
}

/** Gives one feed's function from a TZID to its zone, or to null when the name means nothing. */
export function createZoneFinder(zoneDefinitions, expandRule, now) {
  const definitions = new Map(zoneDefinitions.map(zone => [findProperty(zone, 'tzid')?.[3], zone]));

  return memoize(tzid => {
    if (typeof tzid !== 'string') return null;
    const name = tzid.trim();
    // Some calendars put a vendor's path before the name: /example.org/20050126_1/Asia/Seoul.
    const standardName = name.includes('/')
      ? name.replace(/^\/(?:[^/]+\/[^/]+\/)?/, '')
      : WINDOWS_ZONES[name.toUpperCase()];

    return (
      (standardName && zoneNamed(standardName)) ||
      (definitions.has(tzid) && definedZone(name, definitions.get(tzid), expandRule, now)) ||
      (AMBIGUOUS_ABBREVIATION.test(name) ? null : zoneNamed(name.replace(/^GMT(?=[+-])/i, 'UTC')))
    );
  });
}
