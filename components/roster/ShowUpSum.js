import { Text } from 'react-native-paper';
import { describeSum } from '../../includes/locales/AlarmWording';
import { useCrew } from '../../includes/state/EngineContext';
import Hint from '../ui/Hint';

export default function ShowUpSum({ duty }) {
  const settings = useCrew(state => state.settings);
  const { sum, notes } = describeSum(duty, settings);
  return (
    <>
      <Text variant="bodyLarge">{sum}</Text>
      <Hint>{notes.join(' ')}</Hint>
    </>
  );
}
