import Field from './Field';
import { minutesUpTo } from './FieldRules';

export default function MinutesField({ max, ...props }) {
  return <Field keyboardType="number-pad" returnKeyType="done" validate={minutesUpTo(max)} {...props} />;
}
