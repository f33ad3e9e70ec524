import { download } from '../../includes/device/Download';
import { describeFault } from '../../includes/locales/Wording';
import { calendar, JEJU, kst, NOW, TOKYO_TURN } from '../support/calendars';
import { createPhone } from '../support/fakePhone';
import { startFeedServer } from '../support/feedServer';

const MEGABYTE = 'X-PAD:'.padEnd(2 ** 20, 'x');

let server;
let phone;
let app;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  server = await startFeedServer();
  phone = Object.assign(createPhone(), { download });
  app = await phone.launch();
  await app.linkRoster(server.serve('/secret.ics', calendar(JEJU)));
});

afterEach(() => server.close());

const status = code => (_, response) => response.writeHead(code).end();

test.each([
  ['401', status(401), 'refused access (401)'],
  ['404', status(404), 'no roster there (404)'],
  ['500', status(500), 'reported an error (500)'],
  ['a sign-in page', '<html><form>Sign in</form></html>', 'Not a calendar'],
  ['an empty body', '', 'Not a calendar'],
  ['half a calendar', calendar(TOKYO_TURN).slice(0, 200), 'Not a calendar'],
  [
    'a cut-off body',
    (_, response) =>
      response.writeHead(200, { 'Content-Length': 9999 }).write('BEGIN:', () => response.socket.end()),
    'cut off'
  ],
  [
    'a body that stalls',
    (_, response) => response.write('BEGIN:', () => setImmediate(() => jest.advanceTimersByTimeAsync(15000))),
    'within 15 seconds'
  ],
  [
    'an announced oversized body',
    (_, response) => response.writeHead(200, { 'Content-Length': 2 ** 30 }).write('BEGIN:'),
    'over 10 MB'
  ],
  ['an oversized stream that never ends', (_, response) => response.write(MEGABYTE.repeat(11)), 'over 10 MB'],
  ['a dropped connection', request => request.socket.destroy(), 'Address unreachable']
])('%s keeps the cache and the alarms, and is named', async (_, reply, cause) => {
  const stored = phone.storage.items.get('crew.roster');
  server.serve('/secret.ics', reply);
  await app.sync();

  expect(describeFault(app.state().syncFault)).toContain(cause);
  expect(JSON.stringify(app.state().syncFault)).not.toContain('secret');
  expect(phone.storage.items.get('crew.roster')).toBe(stored);
  expect(await phone.pendingTimes()).toEqual([kst('03-01 06:50')]);
});

test('a redirect is followed, and no cache may answer', async () => {
  let cacheControl;
  const moved = server.serve('/moved.ics', (request, response) => {
    cacheControl = request.headers['cache-control'];
    response.end(calendar(TOKYO_TURN));
  });
  server.serve('/secret.ics', (_, response) => response.writeHead(302, { Location: moved }).end());
  await app.sync();

  expect(await phone.pendingTimes()).toEqual([kst('03-03 05:30')]);
  expect(cacheControl).toBe('no-cache, no-store');
});
