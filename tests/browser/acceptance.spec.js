import { MINUTE } from '../../includes/time/Units.js';
import { event, JEJU, kst, LOS_ANGELES_TRIP, THREE_FLIGHTS, TOKYO_TURN } from '../support/calendars.js';
import { expect, test } from './fixtures.js';

const flightRows = page => page.getByRole('button', { name: /→ [A-Z]{3} Flight/ });

test('acceptance 1: a webcal roster shows its earliest flight, ticks, and lists three rows', async ({
  app,
  page
}) => {
  const served = app.publish(THREE_FLIGHTS);
  // The loopback server has no certificate, so the app's https request is handed to it here.
  await page.route(served.replace('http', 'https'), async route =>
    route.fulfill({ response: await route.fetch({ url: served }) })
  );
  await app.open();
  await app.type('Roster address', ` ${served.replace('http', 'Webcal')} `);
  await app.tap('Save');

  await expect(page.getByRole('button', { name: /^KE1201 GMP → CJU, Show-up in/ })).toBeVisible();
  const countdown = page.getByRole('timer');
  await expect(countdown).toHaveText(/^0d 19:\d\d:\d\d$/);
  await expect(countdown).not.toHaveText(await countdown.textContent());
  await app.tab('Schedule');
  await expect(flightRows(page)).toHaveCount(3);
});

test('acceptance 2: GMP to CJU at 09:00 shows up at 07:50 KST', async ({ app }) => {
  await app.link([JEJU]);
  await app.shows('07:50 KST');
});

test('acceptance 3: the return is a connection, and one alarm fires that day', async ({ app, page }) => {
  await app.link(TOKYO_TURN);
  await app.tab('Schedule');
  await app.shows('Connection', 'Alarm set · 05:30 KST');
  await app.skipTo(kst('03-03 05:30'));
  await expect(page.getByRole('alertdialog')).toContainText('Show-up 06:30 KST');
  await expect.poll(() => page.evaluate(() => window.sound.paused)).toBe(false);
  await app.tap('Dismiss');
  await app.skipTo(kst('03-04 00:00'));
  expect(await app.rung()).toEqual(['KE701 ICN → NRT: Show-up 06:30 KST']);
});

test('acceptance 4: the night stop in Los Angeles is 31시간 20분', async ({ app }) => {
  await app.link(LOS_ANGELES_TRIP);
  await app.tab('Schedule');
  await app.shows('Night Stop', '31시간 20분');
});

test('acceptance 5: a relaunch with no way to the roster shows the cached list with a banner', async ({
  app,
  page,
  context
}) => {
  await app.link(THREE_FLIGHTS);
  app.feeds.close();
  await page.reload();
  await app.tab('Schedule');
  await expect(flightRows(page)).toHaveCount(3);
  await context.setOffline(true);
  await app.shows(/^Last updated Sun 28 Feb 12:0\d KST$/, /You are offline/);
});

test.describe(() => {
  test.use({ permissions: [] });

  test('acceptance 6: denied notifications show the banner and disable the toggles', async ({
    app,
    page
  }) => {
    await app.link([JEJU]);
    await app.shows('Notifications are off');
    await app.tap(/Show-up in/);
    await expect(page.getByRole('switch')).toBeDisabled();
  });
});

test('acceptance 7: with a lead of 30 the alarm fires 30 minutes later', async ({ app }) => {
  await app.link([JEJU]);
  await app.shows('Alarm set · 06:50 KST');
  await app.tab('Settings');
  await app.type('Alarm lead', '30');
  await app.tab('Home');
  await app.shows('Alarm set · 07:20 KST');
  await app.skipTo(kst('03-01 07:18'));
  expect(await app.rung()).toEqual([]);
  await app.skipTo(kst('03-01 07:20'));
  await expect.poll(app.rung).toHaveLength(1);
});

test('acceptance 8: a snoozed shift alarm shows its new time and fires 5 minutes later', async ({
  app,
  page
}) => {
  await app.link([]);
  await app.tab('Duty');
  await app.type('Takeoff time', '0500');
  await app.tap('Start shift alarm');
  await app.shows('Alarm set · 04:00Z');
  await app.skipTo(kst('02-28 13:00'));
  await app.tap('Snooze');
  await app.shows('Snoozed until 04:05Z');
  await page.clock.fastForward(4 * MINUTE);
  expect(await app.rung()).toHaveLength(1);
  await page.clock.fastForward(MINUTE);
  await expect.poll(app.rung).toHaveLength(2);
});

test('acceptance 9: 3,000 ft at −30 °C is corrected by 570 ft', async ({ app }) => {
  await app.link([]);
  await app.tab('Duty');
  await app.tap('CTAC');
  await app.type('elevation', '0');
  await app.type('temperature', '-30');
  await app.type('altitudes', '3,000');
  await app.tap('Calculate');
  await app.shows('+570', '3,570');
});

test('acceptance 10: an unknown airport is not on the map, and the times are listed', async ({ app }) => {
  await app.link([event('KE9999 ICN-QQZ', '03-01 09:00', '03-01 12:30')]);
  await app.tab('Map');
  await app.shows('Airport not on map', '09:00 KST', '12:30 KST');
});

test('acceptance 11: Dark applies at once and survives a relaunch', async ({ app, page }) => {
  const DARK_INK = 'rgb(238, 242, 253)';
  await app.link([JEJU]);
  await app.tab('Settings');
  await app.tap('Dark', 'radio');
  await expect(app.text('Theme')).toHaveCSS('color', DARK_INK);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveCSS('color', DARK_INK);
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(5, 7, 13)');
});
