import { parseCalendar } from './Calendar.js';
import { createEventReader } from './Events.js';
import { createZoneFinder } from './FeedZones.js';
import { identifyEntries } from './Identity.js';
import { HISTORY } from './Limits.js';
import { placeEvents } from './Placement.js';
import { expandRepeats } from './Repeats.js';
import { latestRevisions } from './Revisions.js';
import { createRuleExpander } from './RuleExpander.js';

const unreadableFor = cause => event => ({ uid: event.uid, title: event.meaning.title, cause });

/** Calendar text to { entries, unreadable, isEmpty }, with entries in time order. Throws a Refusal. */
export function readRoster(text, now) {
  const calendar = parseCalendar(text);
  const expandRule = createRuleExpander();
  const findZone = createZoneFinder(calendar.zoneDefinitions, expandRule, now);
  const feedZone = findZone(calendar.defaultZoneName);

  const events = latestRevisions(calendar.events.map(createEventReader(findZone)));
  const { expanded, broken } = expandRepeats(events, { feedZone, expandRule, now });
  const entries = identifyEntries(placeEvents(expanded, feedZone));

  return {
    entries: entries.filter(
      entry => entry.type !== 'notDuty' && (entry.arrUtc ?? entry.depUtc) >= now - HISTORY
    ),
    unreadable: [
      ...events.filter(event => !event.start && !event.isCancelled).map(unreadableFor('start')),
      ...broken.map(unreadableFor('repeat'))
    ],
    isEmpty: calendar.events.length === 0
  };
}
