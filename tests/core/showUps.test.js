import { warningsFor } from '../../includes/roster/Warnings';
import { event, kst, rawEvent } from '../support/calendars';
import { dutiesOf } from '../support/plans';

const showUps = (...events) => dutiesOf(...events).map(duty => duty.showUpUtc);
const at = text => text && kst(text);

const TO_GUAM = event('7C3101 ICN-GUM', '03-01 20:00', '03-02 00:30');
const TO_TOKYO = event('KE701 ICN-NRT', '03-01 08:00', '03-01 10:00');

test.each([
  ['03-02 03:29', true, null],
  ['03-02 03:30', false, '03-02 02:00']
])('a return at %s after Korean midnight: turnaround %s', (start, isTurnaround, showUp) => {
  expect(dutiesOf(TO_GUAM, event('7C3102 GUM-ICN', start))[1]).toMatchObject({
    isConnection: false,
    isTurnaround,
    showUpUtc: at(showUp)
  });
});

test.each([
  ['03-01 12:59', null],
  ['03-01 13:00', '03-01 11:00']
])('a connection at %s with a stated pick-up shows up at %s', (start, showUp) => {
  expect(dutiesOf(TO_TOKYO, event('P/U', '03-01 11:00'), event('KE702 NRT-ICN', start))[1]).toMatchObject({
    isConnection: true,
    showUpUtc: at(showUp)
  });
});

test.each([
  ['03-01 09:59', ['overlap']],
  ['03-01 13:59', []],
  ['03-01 14:00', ['longWait']]
])('a return at %s warns of %j', (start, warnings) => {
  const [, back] = dutiesOf(TO_TOKYO, event('KE702 NRT-ICN', start));
  expect(warningsFor(back)).toEqual(warnings);
  expect(back.alarmEnabled).toBe(warnings.includes('overlap'));
});

test('standby never silences a flight, nor breaks a connection', () => {
  const events = [
    event('STBY', '03-01 05:00', '03-01 07:00'),
    TO_TOKYO,
    event('SBY', '03-01 10:30', '03-01 11:00'),
    event('KE702 NRT-ICN', '03-01 12:00')
  ];
  expect(showUps(...events)).toEqual(['03-01 05:00', '03-01 06:30', null, null].map(at));
});

test.each([
  ['03-01 12:59', null],
  ['03-01 13:00', '03-01 13:00']
])('ground work at %s after a 10:00 landing shows up at %s', (start, showUp) => {
  expect(showUps(TO_TOKYO, event('OFFICE', start))[1]).toBe(at(showUp));
});

test.each([
  ['03-01 02:00', ['03-01 02:00']],
  ['03-01 01:59', ['03-01 01:59', '03-01 06:30']],
  ['03-01 08:00', ['03-01 06:30']]
])('a report entry at %s before an 08:00 flight gives %j', (start, expected) => {
  expect(showUps(TO_TOKYO, event('REPORT', start))).toEqual(expected.map(at));
});

test('the earliest of a pick-up and a report wins, and passes over a silent duty', () => {
  const events = [
    event('픽업', '03-01 07:00'),
    event('REPORT', '03-01 08:00'),
    event('HSB', '03-01 08:30'),
    event('SIM', '03-01 09:00')
  ];
  expect(showUps(...events)).toEqual([null, kst('03-01 07:00')]);
});

test('a stated departure over 6 hours after the start is not believed', () => {
  expect(dutiesOf(event('KE701 ICN-NRT', '03-01 09:00', null, 'DESCRIPTION:STD 0601Z'))[0].depUtc).toBe(
    kst('03-01 09:00')
  );
});

test("a reserve from its own zone's midnight is silent from 20 hours on", () => {
  const reserve = length =>
    rawEvent('SUMMARY:RSV', 'DTSTART;TZID=Europe/Paris:20270301T000000', `DURATION:${length}`);
  expect(showUps(reserve('PT20H'))).toEqual([null]);
  expect(showUps(reserve('PT19H59M'))).toEqual([kst('03-01 08:00')]);
});
