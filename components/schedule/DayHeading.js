import { StyleSheet } from 'react-native';
import { t } from '../../includes/locales/Translate';
import { describeDay } from '../../includes/locales/Wording';
import { useCrew } from '../../includes/state/EngineContext';
import { koreanDay } from '../../includes/time/Zones';
import Cluster from '../ui/Cluster';
import Heading from '../ui/Heading';
import Tag from '../ui/Tag';
import { SPACE } from '../ui/Tokens';

export default function DayHeading({ row: { listedDay } }) {
  const isToday = useCrew(state => koreanDay(state.now) === listedDay);
  return (
    <Cluster style={styles.heading}>
      <Heading>{describeDay(listedDay)}</Heading>
      {isToday && <Tag tone="accent">{t('date.today')}</Tag>}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACE.small }
});
