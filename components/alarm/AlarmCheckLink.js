import { useNavigation } from '@react-navigation/native';
import { t } from '../../includes/locales/Translate';
import LinkRow from '../ui/LinkRow';

export default function AlarmCheckLink() {
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="shield-check-outline"
      title={t('screen.AlarmCheck')}
      text={t('check.link')}
      onPress={() => navigation.navigate('AlarmCheck')}
    />
  );
}
