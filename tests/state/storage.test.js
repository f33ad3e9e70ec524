import { FORMATS } from '../../includes/state/StoredFormats';
import { JEJU, kst, TOKYO_TURN } from '../support/calendars';
import { createPhone, FEED_URL, linkedPhone, startFakeClock } from '../support/fakePhone';
import storedByFirstRelease from '../support/stored-1.0.0.json';

const fail = async () => {
  throw new Error('device storage failed');
};

beforeEach(() => void startFakeClock());

function phoneOfFirstRelease() {
  const phone = Object.assign(createPhone(), { isOnline: false });
  for (const [key, record] of Object.entries(storedByFirstRelease)) {
    (key === 'crew.link' ? phone.secrets : phone.storage).items.set(key, JSON.stringify(record));
  }
  return phone;
}

test('what release 1.0.0 stored opens whole', async () => {
  const phone = phoneOfFirstRelease();
  const app = await phone.launch();
  await app.refreshNews();
  expect(app.state().storageFaults).toEqual({});
  expect(app.state()).toMatchObject({
    link: { address: FEED_URL },
    settings: { theme: 'dark' },
    news: [{ title: 'Lithium batteries' }]
  });
  expect(await phone.pendingTimes()).toEqual(['02-28 13:30', '03-03 05:15', '03-03 10:15'].map(kst));
});

test('a later release migrates older data as it reads it', async () => {
  jest.replaceProperty(FORMATS.settings, 'migrations', [old => ({ ...old, theme: 'light' })]);
  const app = await phoneOfFirstRelease().launch();
  jest.restoreAllMocks();
  expect(app.state().settings).toMatchObject({ theme: 'light', alarmLeadMin: 45 });
});

test('the address is in the secure store alone, and goes with the roster', async () => {
  const { phone, app } = await linkedPhone([JEJU]);
  const contents = place => [...place.items.values()].join();
  expect(contents(phone.secrets)).toContain('SeCrEt');
  expect(contents(phone.storage)).not.toContain('crew.example');

  await app.removeRoster();
  expect(contents(phone.secrets) + contents(phone.storage)).not.toMatch(/SeCrEt|KE1201/);
  expect(await phone.pendingTimes()).toEqual([]);
});

test('a failed write leaves the old roster whole, is reported, and is tried again', async () => {
  const { phone, app } = await linkedPhone([JEJU]);
  const stored = phone.storage.items.get('crew.roster');
  const write = jest.spyOn(phone.storage, 'setItem').mockImplementation(fail);
  phone.publish(TOKYO_TURN);
  await app.sync();
  expect([phone.storage.items.get('crew.roster'), app.state().storageFaults.roster]).toEqual([
    stored,
    'unsaved'
  ]);
  expect(await phone.pendingTimes()).toEqual([kst('03-03 05:30')]);

  write.mockRestore();
  await phone.foreground();
  expect(app.state().storageFaults).toEqual({});
  expect(phone.storage.items.get('crew.roster')).toContain('KE702');
});

describe.each(['roster', 'settings', 'choices', 'alarms'])('stored %s', name => {
  test.each([
    ['{"version":1,"da', 'damaged'],
    ['{"version":1,"data":{"entries":[null]}}', 'damaged'],
    ['null', 'damaged'],
    ['{"version":2,"data":{}}', 'newer']
  ])('%s is %s: it is left alone, and no alarm is lost or made later', async (text, fault) => {
    const linked = await linkedPhone([JEJU]);
    const { phone } = linked;
    await linked.app.changeSettings({ alarmLeadMin: 120 });
    phone.storage.items.set(`crew.${name}`, text);

    for (const isOnline of [false, true]) {
      phone.isOnline = isOnline;
      const app = await phone.launch();
      expect(app.state().storageFaults).toEqual({ [name]: fault });
      expect(phone.storage.items.get(`crew.${name}`)).toBe(text);
      expect(await phone.pendingTimes()).toEqual([kst('03-01 05:50')]);
    }
  });
});

test('an address that cannot be read is not "no roster", and is read again at the next foreground', async () => {
  const { phone } = await linkedPhone([JEJU]);
  const read = jest.spyOn(phone.secrets, 'getItem').mockImplementation(fail);
  const app = await phone.launch();
  expect([app.state().storageFaults, await phone.pendingTimes()]).toEqual([
    { link: 'unreadable' },
    [kst('03-01 06:50')]
  ]);

  read.mockRestore();
  await phone.foreground();
  expect([app.state().storageFaults, app.state().link.address]).toEqual([{}, FEED_URL]);
});
