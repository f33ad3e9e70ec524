import { readRoster } from '../../includes/roster/ReadRoster';
import { calendar, event, JEJU, kst, NOW, rawEvent } from '../support/calendars';
import { dutiesOf } from '../support/plans';

const read = (...parts) => readRoster(calendar(...parts), NOW);
const starts = (...parts) => dutiesOf(...parts).map(duty => new Date(duty.depUtc).toISOString().slice(5, 16));
const fromLosAngeles = start => rawEvent('SUMMARY:KE018 LAX-ICN', `DTSTART${start}`);

describe('zones', () => {
  const observance = (name, month, week, from, to) => [
    `BEGIN:${name}`,
    'DTSTART:16010101T020000',
    `RRULE:FREQ=YEARLY;BYDAY=${week}SU;BYMONTH=${month}`,
    `TZOFFSETFROM:${from}`,
    `TZOFFSETTO:${to}`,
    `END:${name}`
  ];
  const WEST = [
    'BEGIN:VTIMEZONE',
    'TZID:CST',
    ...observance('STANDARD', 11, 1, '-0700', '-0800'),
    ...observance('DAYLIGHT', 3, 2, '-0800', '-0700'),
    'END:VTIMEZONE'
  ];

  test.each([
    ["the feed's own zone in winter", WEST, ';TZID=CST:20270313T100000', '03-13T18:00'],
    ["the feed's own zone in summer", WEST, ';TZID=CST:20270314T100000', '03-14T17:00'],
    ['an ambiguous name, left to the airport', [], ';TZID=CST:20270305T100000', '03-05T18:00'],
    ['"local", which is not the phone', [], ';TZID=local:20270305T100000', '03-05T18:00'],
    ["a vendor's prefix", [], ';TZID=/example.org/2005_1/Asia/Seoul:20270305T100000', '03-05T01:00'],
    ['a lower-case z', [], ':20270305t100000z', '03-05T10:00'],
    ['an hour that occurs twice', [], ';TZID=America/Los_Angeles:20271107T013000', '11-07T08:30'],
    ['an hour that is skipped', [], ';TZID=America/Los_Angeles:20270314T023000', '03-14T10:30'],
    ['a feed zone that reads earlier', ['X-WR-TIMEZONE:Asia/Seoul'], ':20270305T100000', '03-05T01:00'],
    ['a feed zone that reads later', ['X-WR-TIMEZONE:Pacific/Honolulu'], ':20270305T100000', '03-05T18:00']
  ])('%s', (_, header, start, expected) => {
    expect(starts(header, fromLosAngeles(start))).toEqual([expected]);
  });

  test('a ground entry with no zone takes its LOCATION, else Seoul, and says so', () => {
    const duties = dutiesOf(
      rawEvent('SUMMARY:SIM', 'LOCATION:sin', 'DTSTART:20270305T100000'),
      rawEvent('SUMMARY:CRM', 'DTSTART:20270306T100000')
    );
    expect(duties).toMatchObject([
      { depUtc: kst('03-05 11:00'), assumedZone: 'Asia/Singapore' },
      { depUtc: kst('03-06 10:00'), assumedZone: 'Asia/Seoul' }
    ]);
  });
});

describe('damage', () => {
  test.each([
    ':20270230T090000Z',
    ':20270301T250000Z',
    ':',
    ':tomorrow',
    ':20270301T090000+0900',
    ';TZID:20270301T090000'
  ])('DTSTART%s is named as unreadable, and the rest loads', start => {
    expect(read(fromLosAngeles(start), JEJU)).toMatchObject({
      entries: [{ flightNo: 'KE1201' }],
      unreadable: [{ title: 'KE018 LAX-ICN', cause: 'start' }]
    });
  });

  test.each(['END: 17:00', 'bring; passport', 'Summary: none', '', 'X-NOTE;A="open:x'])(
    'the stray line %j changes nothing',
    line => {
      expect(read(JEJU.replace('DTSTART', `${line}\r\nDTSTART`))).toEqual(read(JEJU));
    }
  );

  test.each([
    ['nothing', ''],
    ['an entry with no beginning', calendar(JEJU.replace('BEGIN:VEVENT\r\n', ''))],
    ['a second calendar cut short', calendar(JEJU) + calendar(JEJU).slice(0, 60)]
  ])('%s is not a calendar', (_, text) => {
    expect(() => readRoster(text, NOW)).toThrow('Not a calendar');
  });

  test('an end before the start is unknown', () => {
    expect(dutiesOf(event('KE701 ICN-NRT', '03-01 09:00', '03-01 08:00'))[0].arrUtc).toBeNull();
  });

  test('the limits count bytes and entries', () => {
    expect(() => read(`X-NOTE:${'가'.repeat(3500000)}`)).toThrow('over 10 MB');
    expect(() => read(Array(20001).fill(JEJU))).toThrow('over 20,000 entries');
    expect(read(Array(20000).fill(JEJU)).entries).toHaveLength(1);
  });
});

describe('identity', () => {
  test('a later revision cancels a flight, but not another flight with its UID', () => {
    const duties = dutiesOf(
      event('KE701 ICN-NRT', '03-01 08:00', null, 'UID:trip'),
      event('KE702 NRT-ICN', '03-01 12:30', null, 'UID:trip'),
      event('Cancelled: KE701 ICN-NRT', '03-01 08:00', null, 'UID:trip', 'SEQUENCE:1')
    );
    expect(duties).toMatchObject([{ flightNo: 'KE702', alarmEnabled: true }]);
  });

  test('ids made from content differ, and do not depend on the other entries', () => {
    const [first, second] = ['03-01 09:00', '03-02 09:00'].map(start => event('SIM', start, null, 'UID:'));
    const ids = dutiesOf(first, second).map(duty => duty.id);
    expect(ids[0]).not.toBe(ids[1]);
    expect(dutiesOf(second)[0].id).toBe(ids[1]);
  });

  test('a description is not kept', () => {
    const roster = read(event('KE701 ICN-NRT', '03-01 08:00', null, 'DESCRIPTION:CREW LIST\\nSTD 0100Z'));
    expect(roster.entries[0].depUtc).toBe(kst('03-01 10:00'));
    expect(JSON.stringify(roster)).not.toContain('CREW LIST');
  });
});

describe('repeats', () => {
  const course = (...lines) =>
    rawEvent('UID:course', 'SUMMARY:CRM', 'DTSTART;TZID=Asia/Seoul:20270301T090000', ...lines);
  const exception = (id, start, ...lines) =>
    event('CRM', start, null, 'UID:course', `RECURRENCE-ID${id}`, ...lines);

  test('occurrences are moved, cancelled, excluded and added, in any spelling of their time', () => {
    expect(
      starts(
        course(
          'RRULE:FREQ=DAILY;UNTIL=20270305T000000Z',
          'EXDATE;VALUE=DATE:20270304',
          'RDATE:20270310T010000Z'
        ),
        exception(':20270302T000000Z', '03-02 14:00'),
        exception(';TZID=Asia/Seoul:20270303T090000', '03-03 09:00', 'STATUS:CANCELLED')
      )
    ).toEqual(['03-01T00:00', '03-02T05:00', '03-05T00:00', '03-10T01:00']);
  });

  test('a move of this and future occurrences moves the later ones', () => {
    const moved = exception(';RANGE=THISANDFUTURE:20270302T000000Z', '03-02 10:00');
    expect(starts(course('RRULE:FREQ=DAILY;COUNT=3'), moved)).toEqual([
      '03-01T00:00',
      '03-02T01:00',
      '03-03T01:00'
    ]);
  });

  test('a series keeps its local time across a clock change', () => {
    const weekly = rawEvent(
      'SUMMARY:SIM',
      'DTSTART;TZID=America/Los_Angeles:20270310T090000',
      'RRULE:FREQ=WEEKLY;COUNT=2'
    );
    expect(starts(weekly)).toEqual(['03-10T17:00', '03-17T16:00']);
  });

  test('an endless series from long ago reaches a year ahead', () => {
    const { entries, unreadable } = read(
      rawEvent('SUMMARY:SIM', 'DTSTART:19900101T000000Z', 'RRULE:FREQ=DAILY')
    );
    expect(unreadable).toEqual([]);
    expect(entries.at(-1).depUtc).toBe(Date.parse('2028-02-28T00:00Z'));
  });

  test.each([
    'FREQ=SECONDLY',
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;INTERVAL=999999999',
    'FREQ=OFTEN',
    'COUNT=3'
  ])('%s is reported, and its first occurrence still rings', rule => {
    expect(read(course(`RRULE:${rule}`))).toMatchObject({
      entries: [{ depUtc: kst('03-01 09:00') }],
      unreadable: [{ cause: 'repeat' }]
    });
  });
});
