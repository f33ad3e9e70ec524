import { test as base, expect } from '@playwright/test';
import { chooseLanguage, t } from '../../includes/locales/Translate.js';
import { serveExport } from '../../scripts/lib/webExport.js';
import { calendar, NOW } from '../support/calendars.js';
import { startFeedServer } from '../support/feedServer.js';

export const NEWS_ORIGIN = 'https://www.federalregister.gov';

function recordAlarms() {
  window.rung = [];
  window.Notification = new Proxy(window.Notification, {
    construct(Original, args) {
      window.rung.push(`${args[0]}: ${args[1].body}`);
      return new Original(...args);
    }
  });
  window.Audio = new Proxy(window.Audio, {
    construct: (Original, args) => (window.sound = new Original(...args))
  });
}

function driverFor(page, feeds, origin) {
  const app = {
    feeds,
    origin,
    open: () => page.goto(origin),
    publish: events => feeds.serve('/roster.ics', calendar(events)),
    text: words => page.getByText(words, { exact: true }).filter({ visible: true }).last(),
    tap: (name, role = 'button') => page.getByRole(role, { name }).last().click(),
    tab: name => app.tap(t(`screen.${name}`), 'tab'),
    type: (name, text) => page.getByRole('textbox', { name }).fill(text),
    rung: () => page.evaluate(() => window.rung),

    async link(events) {
      await app.open();
      await app.type(t('link.field'), app.publish(events));
      await app.tap(t('action.save'));
      await expect(page.getByRole('tablist')).toBeVisible();
    },
    async shows(...texts) {
      for (const words of texts) await expect(app.text(words)).toBeVisible();
    },
    async skipTo(instant) {
      await page.clock.fastForward(instant - (await page.evaluate(() => Date.now())));
    }
  };
  return app;
}

/** `app` drives the web export. The news source is answered from loopback, and any other host is cut off. */
export const test = base.extend({
  app: async ({ page, context, locale }, provide) => {
    const [site, feeds] = await Promise.all([serveExport(), startFeedServer()]);
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    chooseLanguage([locale]);

    await context.route(
      url => url.hostname !== '127.0.0.1',
      async route => {
        if (!route.request().url().startsWith(NEWS_ORIGIN)) return route.abort();
        return route.fulfill({ response: await route.fetch({ url: `${feeds.origin}/news.json` }) });
      }
    );
    await page.clock.install({ time: NOW });
    await page.addInitScript(recordAlarms);

    await provide(driverFor(page, feeds, site.origin));
    site.close();
    feeds.close();
    expect(errors).toEqual([]);
  }
});

export { expect };
