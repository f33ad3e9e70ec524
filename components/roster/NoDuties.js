import { useNavigation } from '@react-navigation/native';
import { t } from '../../includes/locales/Translate';
import { useCrew } from '../../includes/state/EngineContext';
import NothingHere from '../ui/NothingHere';
import TapButton from '../ui/TapButton';

export default function NoDuties({ title = t('roster.noDuty') }) {
  const navigation = useNavigation();
  const isLinked = useCrew(state => state.link !== null);
  return (
    <NothingHere
      icon="calendar-blank-outline"
      title={title}
      text={t(isLinked ? 'roster.noDutyLinked' : 'roster.noDutyUnlinked')}
    >
      <TapButton mode={isLinked ? 'text' : 'contained'} onPress={() => navigation.navigate('RosterLink')}>
        {t(isLinked ? 'roster.change' : 'roster.add')}
      </TapButton>
    </NothingHere>
  );
}
