// Believable rosters from a seed, for property tests, the simulation and the benchmarks.
import { DateTime } from 'luxon';
import { DAY, HOUR, MINUTE } from '../../includes/time/Units.js';
import { calendar, rawEvent, utcStamp } from './calendars.js';

// [zone, invented block minutes from Seoul]
const STATIONS = {
  ICN: ['Asia/Seoul'],
  GMP: ['Asia/Seoul'],
  CJU: ['Asia/Seoul', 70],
  PUS: ['Asia/Seoul', 60],
  NRT: ['Asia/Tokyo', 145],
  KIX: ['Asia/Tokyo', 110],
  PVG: ['Asia/Shanghai', 120],
  TPE: ['Asia/Taipei', 160],
  GUM: ['Pacific/Guam', 265],
  BKK: ['Asia/Bangkok', 350],
  SIN: ['Asia/Singapore', 390],
  DEL: ['Asia/Kolkata', 480],
  SYD: ['Australia/Sydney', 620],
  LAX: ['America/Los_Angeles', 680],
  JFK: ['America/New_York', 850],
  LHR: ['Europe/London', 860],
  CDG: ['Europe/Paris', 840]
};
const DESTINATIONS = Object.keys(STATIONS).slice(2);

/** A small seeded generator: `random(n)` is a whole number below n, and `random.of(list)` picks one. */
export function seededRandom(seed) {
  let state = Math.imul(seed, 2654435761) >>> 0;
  const random = below => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * below);
  };
  random.of = list => list[random(list.length)];
  return random;
}

/** Items { uid, title, start, end, from, to }, in time order, from the instant `from` on. */
export function generateItems(seed, count, from) {
  const random = seededRandom(seed);
  const items = [];
  let time = from;

  function add(title, minutes, from = 'ICN', to = from) {
    items.push({
      uid: `${seed}-${items.length}@roster.example`,
      title,
      from,
      to,
      start: time,
      end: time + minutes * MINUTE
    });
    time += minutes * MINUTE;
  }
  function fly(from, to, minutes, rest) {
    add(`KE${100 + random(1900)} ${from}-${to}`, minutes, from, to);
    time += rest * MINUTE;
  }

  while (items.length < count) {
    time = Math.ceil((time + 4 * HOUR) / (DAY / 2)) * (DAY / 2) + random(144) * 5 * MINUTE;
    if (random(4) === 0) {
      add(random.of(['OFF', '휴무', 'STBY', 'HM_STBY', 'A330 SIM', '정기교육']), 480);
      continue;
    }
    const away = random.of(DESTINATIONS);
    const [zone, minutes] = STATIONS[away];
    const home = zone === 'Asia/Seoul' ? 'GMP' : 'ICN';
    for (let turn = minutes < 100 ? random(2) : 0; turn >= 0; turn--) {
      fly(
        home,
        away,
        minutes,
        minutes > 380 ? 1200 + random(1800) : random.of([40, 65, 179, 180, 300, 359, 360, 600])
      );
      if (random(5) === 0) add('PICK UP', random.of([45, 150]), away);
      fly(away, home, minutes, 45);
    }
  }
  return items.slice(0, count);
}

const localStamp = (instant, iata) =>
  DateTime.fromMillis(instant, { zone: STATIONS[iata][0] }).toFormat("yyyyLLdd'T'HHmmss");

const TIME_FORMS = {
  UTC: instant => `:${utcStamp(instant)}`,
  TZID: (instant, iata) => `;TZID=${STATIONS[iata][0]}:${localStamp(instant, iata)}`,
  windows: instant => `;TZID=Korea Standard Time:${localStamp(instant, 'ICN')}`,
  floating: (instant, iata) => `:${localStamp(instant, iata)}`,
  noSeconds: instant => `:${utcStamp(instant).replace(/00Z$/, 'Z')}`
};

export const TIME_FORM_NAMES = Object.keys(TIME_FORMS);

export const toCalendar = (items, form = 'UTC') =>
  calendar(
    items.map(({ uid, title, start, end, from, to }) =>
      rawEvent(
        `UID:${uid}`,
        'DTSTAMP:20270101T000000Z',
        `SUMMARY:${title}`,
        from === to && `LOCATION:${from}`,
        `DTSTART${TIME_FORMS[form](start, from)}`,
        `DTEND${TIME_FORMS[form](end, to)}`
      )
    )
  );
