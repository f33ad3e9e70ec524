import { useNavigation } from '@react-navigation/native';
import { t } from '../../includes/locales/Translate';
import { useCrew } from '../../includes/state/EngineContext';
import { isRosterMissing } from '../../includes/state/Selectors';
import NothingHere from '../ui/NothingHere';
import TapButton from '../ui/TapButton';

export default function NoDuties({ title = t('roster.noDuty') }) {
  const navigation = useNavigation();
  const isLinked = useCrew(state => state.link !== null);
  const isMissing = useCrew(isRosterMissing);
  const message = isMissing
    ? { icon: 'calendar-alert', title: t('roster.missing'), text: t('roster.missingWhy') }
    : {
        icon: 'calendar-blank-outline',
        title,
        text: t(isLinked ? 'roster.noDutyLinked' : 'roster.noDutyUnlinked')
      };

  return (
    <NothingHere {...message}>
      <TapButton mode={isLinked ? 'text' : 'contained'} onPress={() => navigation.navigate('RosterLink')}>
        {t(isLinked ? 'roster.change' : 'roster.add')}
      </TapButton>
    </NothingHere>
  );
}
