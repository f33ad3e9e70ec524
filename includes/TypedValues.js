// Reads numbers and times as people type them. Each gives null for anything else.
import { HOUR, MINUTE } from './time/Units.js';

const plain = text => text.normalize('NFKC').replace(/[−–—]/g, '-').trim();

/** "−30", "-2.5" or "3,000". */
export function readNumber(typed) {
  const text = plain(typed).replace(/^([+-]) +/, '$1');
  return /^[+-]?(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?$/.test(text) ? Number(text.replaceAll(',', '')) : null;
}

/** Whole numbers apart by spaces, commas or lines. "3,000" is one number; "500,800" is two. */
export function readNumberList(typed) {
  const pattern = /(?<!\d)-?(?:\d{1,2},\d{3}(?!\d)|\d+)/g;
  const text = plain(typed);
  const numbers = text.match(pattern);
  // "3 000" could be one number or two.
  const isClear = numbers && !numbers.some(number => /^0\d/.test(number));
  return isClear && /^(?:[\s,;/]|ft)*$/i.test(text.replace(pattern, '')) ? numbers.map(readNumber) : null;
}

/** "07:30" or "0730", as milliseconds since midnight. */
export function readTimeOfDay(typed) {
  const match = /^([01]?\d|2[0-3])[:. ]?([0-5]\d)Z?$/i.exec(plain(typed));
  return match && match[1] * HOUR + match[2] * MINUTE;
}
