import { event } from '../support/calendars.js';
import { expect, NEWS_ORIGIN, test } from './fixtures.js';

const MARKUP = '<img src="/from-feed.png"> %{time}';

test('requests go only to the roster and the news source, and their text stays text', async ({
  app,
  page,
  context
}) => {
  const requests = [];
  const logs = [];
  context.on('request', request => requests.push(request.url()));
  page.on('console', message => logs.push(message.text()));
  const elsewhere = () =>
    [...new Set(requests.map(url => new URL(url).origin))].filter(origin => origin !== app.origin);

  const headline = {
    title: `News ${MARKUP}`,
    publication_date: '2027-02-01',
    html_url: `${app.feeds.origin}/notice`
  };
  app.feeds.serve('/news.json', JSON.stringify({ results: [headline] }));
  await app.link([event(MARKUP, '03-01 09:00'), event('KE041 ICN-SEA', '03-02 16:40')]);
  await app.shows(MARKUP);
  await app.tab('Map');
  await app.shows(/Initial true bearing 41°/);
  await app.tab('Settings');
  await app.shows('Not encrypted');
  await page.clock.fastForward('10:00');
  expect(elsewhere()).toEqual([app.feeds.origin]);

  await app.tab('Duty');
  await app.tap('DG News');
  await app.shows(headline.title);
  expect(elsewhere()).toEqual([app.feeds.origin, NEWS_ORIGIN]);
  // NetInfo's probe would ask for the page again.
  expect(requests.filter(url => url === `${app.origin}/` || url.includes('from-feed'))).toHaveLength(1);
  expect(logs.join()).not.toContain('roster.ics');
});
