import { sampleCalendar } from '../../includes/roster/SampleRoster.js';
import { DAY } from '../../includes/time/Units.js';
import { kst, NOW } from '../support/calendars.js';
import { generateItems, toCalendar } from '../support/generatedRosters.js';
import { expect, test } from './fixtures.js';

const eventsOf = text => text.match(/BEGIN:VEVENT.*?END:VEVENT/gs);

// Worked out from the sample's timetable: departure − offset − 60 minutes, or pick-up − 60.
const ALARMS = [
  ['03-01 04:50', 'KE1201'],
  ['03-02 07:30', 'KE703'],
  ['03-04 14:10', 'KE041'],
  ['03-07 01:10', 'KE042'],
  ['03-10 05:00', 'STBY'],
  ['03-11 17:05', 'KE423'],
  ['03-14 08:00', 'CRM'],
  ['03-15 04:50', 'KE1201'],
  ['03-18 07:30', 'KE703'],
  ['03-19 14:10', 'KE041'],
  ['03-22 01:10', 'KE042'],
  ['03-25 17:05', 'KE423']
];

test('a month of flying rings once a duty', async ({ app, page }) => {
  await app.link(eventsOf(sampleCalendar(NOW)));
  await app.shows('Alarm set · 04:50 KST');
  for (const [time, name] of ALARMS) {
    await app.skipTo(kst(time));
    await expect(page.getByRole('alertdialog')).toContainText(name);
    await app.tap('Dismiss');
  }
  await app.skipTo(kst('03-30 00:00'));
  await app.shows('No upcoming duty');
  expect((await app.rung()).map(words => words.split(' ')[0])).toEqual(ALARMS.map(([, name]) => name));
});

test('a schedule with months of history opens at today', async ({ app }) => {
  const items = generateItems(1, 60, NOW - 89 * DAY).filter(item => item.end < NOW - 5 * DAY);
  await app.link([...eventsOf(toCalendar(items)), ...eventsOf(sampleCalendar(NOW))]);
  await app.tab('Schedule');
  await expect(app.text('Today')).toBeInViewport();
});

test('the schedule draws its rows while it is still scrolling', async ({ app, page }) => {
  await app.link(eventsOf(sampleCalendar(NOW)));
  await app.tab('Schedule');
  // It rocks at the foot of the list, so that the scroll never comes to rest.
  await app.text('Today').evaluate(row => {
    let list = row;
    while (window.getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    list.addEventListener('scroll', () => {
      const isAtFoot = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
      list.scrollBy(0, isAtFoot ? -10 : 100);
    });
    list.scrollBy(0, 100);
  });
  await expect(page.getByText('Thu 25 Mar')).toBeVisible();
});
