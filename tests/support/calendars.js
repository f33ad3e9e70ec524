// Builds calendar text. A time such as "03-01 09:00" is Korean time in 2027.
export const kst = text => Date.parse(`2027-${text.replace(' ', 'T')}+09:00`);

export const utcStamp = instant => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');

export const rawEvent = (...lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].filter(Boolean).join('\r\n');

/** Its UID is its title, unless a line in `more` gives one. */
export const event = (title, start, end, ...more) =>
  rawEvent(
    !more.some(line => line.startsWith('UID')) && `UID:${title}`,
    `SUMMARY:${title}`,
    `DTSTART:${utcStamp(kst(start))}`,
    end && `DTEND:${utcStamp(kst(end))}`,
    ...more
  );

export const calendar = (...parts) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts.flat(), 'END:VCALENDAR', ''].join('\r\n');

export const NOW = kst('02-28 12:00');

export const JEJU = event('KE1201 GMP-CJU', '03-01 09:00', '03-01 10:10');
export const TOKYO_TURN = [
  event('KE701 ICN-NRT', '03-03 08:00', '03-03 10:25'),
  event('KE702 NRT-ICN', '03-03 12:30', '03-03 15:05')
];
export const LOS_ANGELES_TRIP = [
  event('KE011 ICN-LAX', '03-06 08:00', '03-06 19:00'),
  event('KE012 LAX-ICN', '03-08 02:20', '03-08 15:30')
];
export const THREE_FLIGHTS = [LOS_ANGELES_TRIP[0], JEJU, TOKYO_TURN[0]];
