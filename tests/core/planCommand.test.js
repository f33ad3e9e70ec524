import cases from '../rosters/expected.json';
import { runPlan } from '../support/plans';

const instants = times => times.map(time => Date.parse(time));

const label = ({ type, isConnection, flightNo, depIata, arrIata }) =>
  type === 'flight'
    ? [isConnection ? 'connection' : type, flightNo, depIata && `${depIata}-${arrIata}`]
        .filter(Boolean)
        .join(' ')
    : type;

function outcomeOf({ status, stdout, stderr }) {
  if (status !== 0) return { status, error: stderr.split(':')[0] };
  const { duties, alarms, nightStops, unreadable } = JSON.parse(stdout);
  return {
    status,
    unreadable,
    duties: duties.map(label),
    departures: instants(duties.map(duty => duty.depUtc)),
    showUps: instants(duties.flatMap(duty => duty.showUpUtc ?? [])),
    alarms: instants(alarms.map(alarm => alarm.fireAtUtc)),
    nightStops: nightStops.map(stop => `${stop.stationIata} ${stop.minutes}`)
  };
}

describe.each(['Asia/Seoul', 'America/Los_Angeles'])('with the phone in %s', zone => {
  test.concurrent.each(Object.entries(cases))(
    '%s',
    async (name, { why, now, settings = {}, ...expected }) => {
      const result = await runPlan(
        [`tests/rosters/${name}.ics`, '--now', now, '--settings', JSON.stringify(settings)],
        zone
      );
      for (const list of ['departures', 'showUps', 'alarms']) {
        if (list in expected) expected[list] = instants(expected[list]);
      }
      expect(outcomeOf(result)).toMatchObject({ ...expected, status: expected.error ? 1 : 0 });
    }
  );
});

const FILE = 'tests/rosters/night-stop.ics';

test.concurrent.each([
  [[], 'Usage'],
  [['missing.ics'], 'no such file'],
  [[FILE, '--now', 'tomorrow'], '--now must be an ISO time'],
  [[FILE, '--settings', '{'], 'must be a JSON object'],
  [[FILE, '--settings', '{"alarmLeadMin":721}'], 'alarmLeadMin must be a whole number from 0 to 720'],
  [[FILE, '--settings', '{"alarmLead":30}'], 'alarmLead is not a setting']
])('%j is refused in one line', async (args, message) => {
  const { status, stdout, stderr } = await runPlan(args);
  expect({ status, stdout, lines: stderr.trim().split('\n') }).toEqual({
    status: 1,
    stdout: '',
    lines: [expect.stringContaining(message)]
  });
});
