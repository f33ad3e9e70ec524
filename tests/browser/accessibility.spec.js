import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { t } from '../../includes/locales/Translate.js';
import { event, JEJU, kst, LOS_ANGELES_TRIP, TOKYO_TURN } from '../support/calendars.js';
import { expect, test } from './fixtures.js';

// A switch is left out, because its whole row takes the tap.
function findLayoutFaults() {
  const isShown = element => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const all = selector => [...document.querySelectorAll(selector)].filter(isShown);
  const box = element => element.getBoundingClientRect();
  return {
    small: all('button, [role=button], [role=radio], [role=tab], [role=link], input:not([role=switch])')
      .filter(element => Math.min(box(element).width, box(element).height) < 47.5)
      .map(element => element.outerHTML),
    clipped: all('[dir=auto]')
      .filter(
        element => element.scrollWidth > element.clientWidth + 1 || box(element).right > window.innerWidth
      )
      .map(element => element.textContent),
    untranslated: document.body.textContent.match(/\[missing[^\]]*]/g) ?? []
  };
}

for (const [locale, colorScheme, width] of [
  ['en', 'light', 320],
  ['ko', 'dark', 320],
  ['ko', 'light', 390],
  ['en', 'dark', 820]
]) {
  test.describe(() => {
    test.use({ locale, colorScheme, viewport: { width, height: 900 } });

    test(`every screen is accessible in ${locale}, ${colorScheme}, ${width} wide`, async ({ app, page }) => {
      test.slow();
      async function check(screen, landmark) {
        await app.shows(landmark);
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations
          .filter(({ impact }) => ['serious', 'critical'].includes(impact))
          .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect
          .soft({ serious, ...(await page.evaluate(findLayoutFaults)) }, screen)
          .toEqual({ serious: [], small: [], clipped: [], untranslated: [] });
      }
      async function visit(screen, landmark) {
        await app.tap(t(`screen.${screen}`));
        await check(screen, landmark);
        await app.tap(t('action.back'));
      }

      app.feeds.serve('/news.json', readFileSync('tests/support/federal-register-shape.json', 'utf8'));
      await app.open();
      await app.tap(t('action.save'));
      await check('RosterLink', t('fault.badAddress'));

      await app.link([
        JEJU,
        event('STBY', '03-02 06:00'),
        ...TOKYO_TURN,
        event('OFF', '03-04 00:00'),
        ...LOS_ANGELES_TRIP
      ]);
      await check('Home', t('firstSum.title'));
      await visit('AlarmCheck', t('check.silent'));
      await app.tab('Schedule');
      await check('Schedule', t('badge.connection'));
      await app.tap(/^KE701/);
      await app.tap(t('byHand.set'));
      await check('DutyDetail', t('action.cancel'));
      await app.tap(t('detail.map'));
      await check('Map', /Narita/);
      await app.tab('Duty');
      await check('Duty', t('shift.start'));
      await visit('Holdover', t('holdover.needsTemperature'));
      await visit('Ctac', t('ctac.calculate'));
      await visit('News', /^Extension/);
      await app.tab('Settings');
      await check('Settings', t('settings.theme'));
      await visit('About', t('about.privacy'));
      await app.skipTo(kst('03-01 06:50'));
      await check('Ringing', t('ring.snooze'));
    });
  });
}
