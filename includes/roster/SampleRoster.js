// An invented month, as calendar text for the real parser. Its flights are not a timetable.
import { DAY, HOUR, MINUTE } from '../time/Units.js';
import { koreanDay, SEOUL, toInstant } from '../time/Zones.js';

// Each leg is [days after the trip starts, title, Korean start time, minutes]. A bare title is all-day.
const DOMESTIC_DAY = [
  [0, 'KE1201 GMP-CJU', '07:00', 70],
  [0, 'KE1202 CJU-GMP', '08:50', 70],
  [0, 'KE1215 GMP-CJU', '11:30', 70],
  [0, 'KE1216 CJU-GMP', '13:40', 70]
];
const JAPAN_TURN = [
  [0, 'KE703 ICN-NRT', '10:00', 145],
  [0, 'KE704 NRT-ICN', '13:55', 155]
];
const GUAM_NIGHT_TURN = [
  [0, 'KE423 ICN-GUM', '19:35', 265],
  [1, 'KE424 GUM-ICN', '01:20', 285]
];
const SEATTLE_LAYOVER = [
  [0, 'KE041 ICN-SEA', '16:40', 590],
  [3, 'PICK UP', '02:10', 40],
  [3, 'KE042 SEA-ICN', '04:40', 715]
];
const AIRPORT_STANDBY = [[0, 'STBY ICN', '06:00', 480]];
const HOME_STANDBY = [[0, 'HM_STBY', '09:00', 600]];
const TRAINING = [[0, 'CRM TRAINING', '09:00', 480]];
const DAY_OFF = [[0, 'OFF']];

// [days from today, trip]
const MONTH = [
  [-3, JAPAN_TURN],
  [-2, DOMESTIC_DAY],
  [-1, DAY_OFF],
  [0, DAY_OFF],
  [1, DOMESTIC_DAY],
  [2, JAPAN_TURN],
  [3, DAY_OFF],
  [4, SEATTLE_LAYOVER],
  [8, DAY_OFF],
  [9, DAY_OFF],
  [10, AIRPORT_STANDBY],
  [11, GUAM_NIGHT_TURN],
  [13, DAY_OFF],
  [14, TRAINING],
  [15, DOMESTIC_DAY],
  [16, HOME_STANDBY],
  [17, DAY_OFF],
  [18, JAPAN_TURN],
  [19, SEATTLE_LAYOVER],
  [23, DAY_OFF],
  [24, DAY_OFF],
  [25, GUAM_NIGHT_TURN],
  [27, DAY_OFF]
];

const stamp = instant => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');

function timeLines(day, clock, minutes) {
  if (!clock) return [`DTSTART;VALUE=DATE:${stamp(day * DAY).slice(0, 8)}`];
  const [hour, minute] = clock.split(':');
  const start = toInstant(day * DAY + hour * HOUR + minute * MINUTE, SEOUL);
  return [`DTSTART:${stamp(start)}`, `DTEND:${stamp(start + minutes * MINUTE)}`];
}

export function sampleCalendar(now) {
  const events = MONTH.flatMap(([tripDay, legs]) =>
    legs.flatMap(([legDay, title, clock, minutes], leg) => {
      const day = koreanDay(now) + tripDay + legDay;
      return [
        'BEGIN:VEVENT',
        `UID:sample-${day}-${leg}`,
        `SUMMARY:${title}`,
        ...timeLines(day, clock, minutes),
        'END:VEVENT'
      ];
    })
  );
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...events, 'END:VCALENDAR'].join('\r\n');
}
