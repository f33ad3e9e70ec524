// What only a sync needs, ical.js above all. It is imported late, so that launch does not wait for it.
export { readRoster } from '../roster/ReadRoster';
export { sampleCalendar } from '../roster/SampleRoster';
export { nextRoster } from './NextRoster';
