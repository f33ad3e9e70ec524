import ICAL from 'ical.js';
import { DAY } from '../time/Units.js';
import { toWall, UTC } from '../time/Zones.js';
import { readWallTime } from './WallTime.js';

const STEPS_PER_RULE = 10000;
const STEPS_PER_FEED = 100000;
const FIXED_PERIODS = { DAILY: DAY, WEEKLY: 7 * DAY };

function lastWallTime(until, zone) {
  const time = readWallTime(until);
  if (!time) throw new RangeError('impossible UNTIL');
  if (time.isDate) return time.wall + DAY - 1;
  return time.zone === UTC ? toWall(time.wall, zone) : time.wall;
}

// A daily rule from years ago should not spend its steps on the past.
function skipAhead(rule, start, from) {
  const period = FIXED_PERIODS[rule.freq] * (rule.interval ?? 1);
  return rule.count || !period || from <= start
    ? start
    : start + Math.floor((from - start) / period) * period;
}

/**
 * Gives one feed's function from an RRULE to its wall times. ical.js searches forever for a date such
 * as 30 February, so every step is counted, and a rule that is invalid or takes too many gives null.
 */
export function createRuleExpander() {
  let feedSteps = 0;
  let ruleSteps = 0;

  function countStep(size = 1) {
    if ((ruleSteps += size) > STEPS_PER_RULE || (feedSteps += size) > STEPS_PER_FEED)
      throw new RangeError('endless rule');
  }

  class BoundedIterator extends ICAL.RecurIterator {
    check_contracting_rules() {
      countStep();
      return super.check_contracting_rules();
    }
    increment_monthday(days) {
      countStep(Math.ceil(days / 31));
      return super.increment_monthday(days);
    }
    increment_month() {
      countStep();
      return super.increment_month();
    }
    expand_year_days(year) {
      countStep(4);
      return super.expand_year_days(year);
    }
  }

  return function expandRule({ until, ...rule }, { start, zone, from, to }) {
    ruleSteps = 0;
    try {
      if (!rule.freq) return null;
      const last = until ? Math.min(to, lastWallTime(until, zone)) : to;
      const iterator = new BoundedIterator({
        rule: ICAL.Recur.fromData(rule),
        dtstart: ICAL.Time.fromJSDate(new Date(skipAhead(rule, start, from)), true)
      });
      const walls = [];
      for (let time = iterator.next(); time; time = iterator.next()) {
        const wall = Date.UTC(time.year, time.month - 1, time.day, time.hour, time.minute, time.second);
        if (!(wall <= last)) break;
        if (wall >= from) walls.push(wall);
      }
      return walls;
    } catch {
      return null;
    }
  };
}
