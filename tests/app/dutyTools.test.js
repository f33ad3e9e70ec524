import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { Refusal } from '../../includes/Refusal';
import {
  expectNoText,
  expectText,
  openLinkedApp,
  openTab,
  openTool,
  perform,
  pickTime,
  reopenApp,
  tap,
  type
} from '../support/appDriver';
import { createPhone, FEED_URL, NEWS_URL } from '../support/fakePhone';
import reply from '../support/federal-register-shape.json';

test('00:30Z entered at 23:50Z is tomorrow, a past alarm is refused, and the shift survives a relaunch', async () => {
  jest.setSystemTime(Date.parse('2027-02-28T23:50Z'));
  const phone = await openLinkedApp([]);
  await openTab('Duty');
  expectText('23:50:00Z', '08:50:00');
  await pickTime(/Takeoff time/, '00:30');
  await tap('Start shift alarm');
  expectText(/The alarm time, Sun 28 Feb 23:30Z, has already passed/);
  await type(/Alert lead/, '20');
  expectText('Takeoff Mon 1 Mar 00:30Z, alarm Mon 1 Mar 00:10Z');
  await tap('Start shift alarm');

  phone.zoneName = 'America/Los_Angeles';
  await reopenApp(phone);
  await openTab('Duty');
  expectText('Scheduled', 'Alarm set · 00:10Z', '15:50:00');
});

test('on Android the takeoff time comes from a 24-hour dialog in UTC', async () => {
  await openLinkedApp([]);
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await openTab('Duty');
  await tap(/Takeoff time/);
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  await perform(() => dialog.onValueChange({}, new Date('2020-01-02T22:15Z')));
  platform.restore();
  expect(dialog).toMatchObject({ is24Hour: true, timeZoneName: 'UTC' });
  expectText(/^Takeoff Sun 28 Feb 22:15Z/);
});

describe('holdover', () => {
  test('gives the range with its season and warning, or says that there is none', async () => {
    await openTool(/Holdover/);
    await type(/Outside air/, '-5');
    expectText('5–8 min', /FAA Winter 2026-2027/, 'Reference only — use operator-approved tables');
    expectNoText(/season has ended/);
    await tap('Heavy', 'radio');
    expectText('No holdover time for these conditions');
  });

  test('says when the season has ended', async () => {
    jest.setSystemTime(Date.parse('2027-11-01T00:00Z'));
    await openTool(/Holdover/);
    expectText(/season has ended/);
  });
});

test('CTAC drops a result when an input changes, and names an altitude below the aerodrome', async () => {
  await openTool(/CTAC/);
  await type(/Aerodrome temperature/, '-10');
  await type(/Published altitudes/, '500, 3000');
  await type(/elevation/, '0');
  await tap('Calculate');
  expectText('550', '3,290');
  await type(/elevation/, '1,000');
  expectNoText('3,290');
  await tap('Calculate');
  expectText(/500 ft is below the aerodrome/);
});

describe('news', () => {
  async function openNews(results = reply.results) {
    const phone = createPhone();
    phone.replies.set(NEWS_URL, JSON.stringify({ results }));
    await openTool(/DG News/, phone);
    return phone;
  }

  test('is fetched when opened, and only http(s) links are offered', async () => {
    const phone = await openNews([
      reply.results[0],
      { ...reply.results[1], title: 'Other scheme', html_url: 'javascript:void(0)' }
    ]);
    expect(phone.requests).toEqual([FEED_URL, NEWS_URL]);
    expectText('Executive Office of the President · 12 Aug 2020');
    expectNoText('Other scheme');
    await tap(/Extension/, 'link');
    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(reply.results[0].html_url);
  });

  test.each([
    [new Refusal('unreachable'), /cannot be reached/],
    [new Refusal('timeout'), /took too long/],
    ['<html>', /could not be read/],
    ['{"results":[null]}', /could not be read/],
    ['{"count":0}', /listed nothing/]
  ])('after %s the cached items stay, with a banner', async (failure, banner) => {
    const phone = await openNews();
    phone.replies.set(NEWS_URL, failure);
    await reopenApp(phone);
    await openTab('Duty');
    await tap(/DG News/);
    expectText(banner, /^Extension of the Use/);
  });
});
