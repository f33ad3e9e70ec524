import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatClock } from '../../includes/time/Formats';
import { UTC } from '../../includes/time/Zones';
import { readTimeOfDay } from '../../includes/TypedValues';
import FieldFrame from './FieldFrame';
import TapButton from './TapButton';

// The picker wants a date, of which only the clock is used.
const ANY_MIDNIGHT = Date.UTC(2020, 0, 2);

/** A 24-hour "HH:MM" in a react-hook-form form. The picker runs in UTC, so the phone's zone cannot shift it. */
export default function TimeField({ control, name, label }) {
  const { field, fieldState } = useController({ control, name });
  const { dark } = useTheme();
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(ANY_MIDNIGHT + readTimeOfDay(field.value)),
    onValueChange: (_, date) => field.onChange(formatClock(date.getTime(), UTC))
  };

  return (
    <FieldFrame label={label} error={fieldState.error}>
      {Platform.OS === 'android' ? (
        <TapButton
          icon="clock-edit-outline"
          accessibilityLabel={`${label} ${field.value}`}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
        >
          {field.value}
        </TapButton>
      ) : (
        // iOS has no 24-hour switch, only locales that use it.
        <DateTimePicker
          {...picker}
          accessibilityLabel={label}
          display="spinner"
          locale="en-GB"
          themeVariant={dark ? 'dark' : 'light'}
        />
      )}
    </FieldFrame>
  );
}
