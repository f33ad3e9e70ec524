import Field from './Field';
import { timeOfDay } from './FieldRules';

// Typed, because a browser's own time input shows AM and PM in many locales.
export default function TimeField(props) {
  return <Field inputMode="numeric" placeholder="HH:MM" validate={timeOfDay} {...props} />;
}
