// Makes the README's pictures from the web export and the sample roster.
import { chromium } from '@playwright/test';
import { chooseLanguage, t } from '../includes/locales/Translate.js';
import { launchOptions } from './lib/chromium.js';
import { serveExport } from './lib/webExport.js';

const tap = (page, role, name) => page.getByRole(role, { name }).first().click();

const PICTURES = {
  home: ['ko', 'light', async () => {}],
  schedule: ['ko', 'dark', page => tap(page, 'tab', t('screen.Schedule'))],
  detail: ['en', 'light', page => tap(page, 'button', 'KE703')],
  map: ['en', 'dark', page => tap(page, 'button', 'KE041').then(() => tap(page, 'button', t('detail.map')))]
};

const [site, browser] = await Promise.all([serveExport(), chromium.launch(launchOptions)]);

for (const [name, [locale, colorScheme, navigate]] of Object.entries(PICTURES)) {
  chooseLanguage([locale]);
  const viewport = { width: 390, height: 800 };
  const page = await browser.newPage({
    locale,
    colorScheme,
    viewport,
    deviceScaleFactor: 2,
    permissions: ['notifications']
  });
  await page.clock.setFixedTime(new Date('2027-02-28T21:12:36+09:00'));
  await page.goto(site.origin);
  await tap(page, 'button', t('link.sample'));
  await navigate(page);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(1500);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

await browser.close();
site.close();
