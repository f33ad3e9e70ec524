// `validate` functions for form fields.
import { t } from '../../includes/locales/Translate';
import { isMinutes } from '../../includes/roster/SettingRules';
import { readNumber, readTimeOfDay } from '../../includes/TypedValues';

export const minutesUpTo = max => text => isMinutes(readNumber(text), max) || t('field.minutes', { max });

export const numberWithin =
  ({ min, max }) =>
  text => {
    const number = readNumber(text);
    return (number !== null && number >= min && number <= max) || t('field.range', { min, max });
  };

export const timeOfDay = text => readTimeOfDay(text) !== null || t('field.time');
