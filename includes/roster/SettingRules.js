import { isKoreanAirport } from '../airports/Airports.js';

export const MAX_OFFSET_MIN = 300;
export const THEME_CHOICES = ['system', 'light', 'dark'];

export const DEFAULT_SETTINGS = {
  showUpOffsetDomesticMin: 70,
  showUpOffsetIntlMin: 90,
  alarmLeadMin: 60,
  airportOffsetsMin: {},
  homeBase: null,
  repeatUntilDismissed: false,
  theme: 'system',
  hasSeenWelcome: false,
  hasCheckedSum: false
};

export const MAX_MINUTES = {
  showUpOffsetDomesticMin: MAX_OFFSET_MIN,
  showUpOffsetIntlMin: MAX_OFFSET_MIN,
  alarmLeadMin: 720
};

export const isMinutes = (value, max) => Number.isInteger(value) && value >= 0 && value <= max;
export const isAirportCode = text => /^[A-Z]{3}$/.test(text);

const minutesRule = max => [value => isMinutes(value, max), `a whole number from 0 to ${max}`];
const switchRule = [value => typeof value === 'boolean', 'true or false'];

const RULES = new Map([
  ...Object.entries(MAX_MINUTES).map(([name, max]) => [name, minutesRule(max)]),
  [
    'airportOffsetsMin',
    [
      value =>
        value !== null &&
        typeof value === 'object' &&
        Object.entries(value).every(
          ([code, minutes]) => isAirportCode(code) && isMinutes(minutes, MAX_OFFSET_MIN)
        ),
      `like {"ICN":120}, with minutes from 0 to ${MAX_OFFSET_MIN}`
    ]
  ],
  ['homeBase', [value => value === null || isKoreanAirport(value), 'a Korean IATA code or null']],
  ['theme', [value => THEME_CHOICES.includes(value), THEME_CHOICES.join(', ')]],
  ['repeatUntilDismissed', switchRule],
  ['hasSeenWelcome', switchRule],
  ['hasCheckedSum', switchRule]
]);

/** What is wrong with the given settings, in a sentence, or null. */
export function findSettingFault(settings) {
  for (const [name, value] of Object.entries(settings)) {
    if (!RULES.has(name)) return `${name} is not a setting`;
    const [isValid, expected] = RULES.get(name);
    if (!isValid(value)) return `${name} must be ${expected}`;
  }
  return null;
}
