// "Was → now" notices. A change is a duty's ref with its name, airport and two show-ups, either null.
import { DAY } from '../time/Units.js';
import { matchRefs, refTo } from './DutyRefs.js';

const NOTICE_REACH = 7 * DAY;
const MAX_NOTICES = 50;

const changeOf = (duty, was, becomes) => ({
  ...refTo(duty),
  type: duty.type,
  flightNo: duty.flightNo,
  route: duty.route,
  rawSummary: duty.rawSummary,
  depIata: duty.depIata,
  was,
  becomes
});

/** The show-ups of the next seven days that a sync added, moved or removed. */
export function findChanges(before, after, now) {
  // A show-up that has passed still matters until its duty starts.
  const isNear = (showUp, depUtc) => Boolean(showUp) && depUtc > now && showUp <= now + NOTICE_REACH;
  const wasNear = removal => isNear(removal?.was, removal?.depUtc);
  const removals = before
    .filter(duty => duty.depUtc > now - NOTICE_REACH)
    .map(duty => changeOf(duty, duty.showUpUtc, null));
  const matches = matchRefs(removals, after);
  const matched = new Set(matches.values());

  return after
    .filter(duty => isNear(duty.showUpUtc, duty.depUtc) || wasNear(matches.get(duty)))
    .map(duty => changeOf(duty, matches.get(duty)?.was ?? null, duty.showUpUtc))
    .concat(removals.filter(removal => !matched.has(removal) && wasNear(removal)))
    .filter(change => change.was !== change.becomes);
}

/** Adds to the unread notices. A duty that moves twice is told against the time the user last saw. */
export function addChanges(unread, changes, now) {
  const earlier = matchRefs(unread, changes);
  const replaced = new Set(earlier.values());

  return unread
    .filter(notice => !replaced.has(notice))
    .concat(
      changes.map(change => (earlier.has(change) ? { ...change, was: earlier.get(change).was } : change))
    )
    .filter(notice => notice.was !== notice.becomes && Math.max(notice.was, notice.becomes) > now - DAY)
    .sort((a, b) => a.depUtc - b.depUtc)
    .slice(0, MAX_NOTICES);
}
