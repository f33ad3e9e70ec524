// Orders entries, merges equal ones and gives each an id, whatever order the feed had them in.
import { titleKey } from './DutyRefs.js';

const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

// One flight cannot leave twice at once, so its title and arrival do not tell two apart.
const contentKey = entry =>
  entry.type === 'flight'
    ? `${entry.flightNo ?? ''} ${entry.route?.join('-') ?? ''}@${entry.depUtc}`
    : `${entry.type} ${titleKey(entry)} ${entry.quiet ?? ''}@${entry.depUtc}-${entry.arrUtc ?? ''}`;

const spelling = entry =>
  `${entry.id ? 0 : 1}${entry.id}\n${entry.rawSummary}\n${entry.depIata}\n${entry.assumedZone}`;

// At one instant a report comes before its duty, and a flight before the work that it silences.
const rankOf = entry => ({ report: 0, flight: 1 })[entry.type] ?? 2;

const compareEntries = (a, b) =>
  a.depUtc - b.depUtc ||
  rankOf(a) - rankOf(b) ||
  compareText(contentKey(a), contentKey(b)) ||
  compareText(spelling(a), spelling(b));

/** The earlier of two instants, either of which may be null. */
export const earliest = (a, b) => (a === null || (b !== null && b < a) ? b : a);

function mergeEqual(sorted) {
  const merged = [];
  let last = null;
  for (const entry of sorted) {
    if (last !== null && last.depUtc === entry.depUtc && contentKey(last) === contentKey(entry)) {
      last.arrUtc = earliest(last.arrUtc, entry.arrUtc);
      last.reportUtc = earliest(last.reportUtc, entry.reportUtc);
    } else {
      merged.push(entry);
      last = entry;
    }
  }
  return merged;
}

/** Takes over the entries that it is given. */
export function identifyEntries(unordered) {
  const entries = mergeEqual(unordered.sort(compareEntries));
  const taken = new Set();
  const unusable = new Set([null, '']);
  entries.forEach(entry => (taken.has(entry.id) ? unusable : taken).add(entry.id));

  for (const entry of entries.filter(each => unusable.has(each.id))) {
    entry.id = `${entry.id ?? ''}#${contentKey(entry)}`;
    while (taken.has(entry.id)) entry.id += '+';
    taken.add(entry.id);
  }
  return entries;
}
